-- The store's local date on which the supplier was added. The server calculates it, because
-- PostgreSQL may lack a legacy time zone name that browsers report, such as Asia/Calcutta.
ALTER TABLE supplier ADD added_date date NOT NULL DEFAULT current_date;

UPDATE supplier SET added_date = history.added_date
FROM (
  SELECT supplier.store_id, supplier.id, (min(at) AT TIME ZONE coalesce(zone.name, 'UTC'))::date AS added_date
  FROM supplier
  JOIN audit_entry AS entry ON entry.store_id = supplier.store_id AND entity_id = supplier.id::text
  JOIN store ON store.id = supplier.store_id
  LEFT JOIN pg_timezone_names AS zone ON lower(zone.name) = lower(time_zone)
  GROUP BY supplier.store_id, supplier.id, zone.name
) AS history
WHERE supplier.store_id = history.store_id AND supplier.id = history.id;
