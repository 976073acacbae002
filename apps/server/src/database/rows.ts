export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
  }
  return groups;
}

export function indexById<Value extends {id: string}>(
  values: readonly Value[],
): Map<string, Value> {
  return new Map(values.map(value => [value.id, value]));
}

export function getFieldNames<Source extends object>(
  source: Source,
): (keyof Source & string)[] {
  return Object.keys(source) as (keyof Source & string)[];
}
