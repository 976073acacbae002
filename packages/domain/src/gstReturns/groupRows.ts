type Group<Row> = [first: Row, ...others: Row[]];

/** Returns the groups in the order of their keys. */
export function groupRows<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
): Group<Row>[] {
  const groups = new Map<string, Group<Row>>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return [...groups]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, group]) => group);
}
