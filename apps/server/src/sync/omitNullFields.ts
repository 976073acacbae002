/** Drops null fields, apart from keptFields. In an optional field, null and absent mean the same. */
export function omitNullFields<Row extends object>(
  row: Row,
  keptFields: readonly (keyof Row)[] = [],
): Row {
  const result = {} as Row;
  for (const field in row) {
    if (row[field] !== null || keptFields.includes(field)) {
      result[field] = row[field];
    }
  }
  return result;
}
