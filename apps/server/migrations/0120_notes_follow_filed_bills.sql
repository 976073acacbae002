-- True when the return reports a credit note with the GSTIN and HSN codes under which an earlier return filed its bill.
-- It is false for the stored filings, so that their files do not change.
ALTER TABLE gst_filing ADD COLUMN follows_filed_bills boolean NOT NULL DEFAULT false;
