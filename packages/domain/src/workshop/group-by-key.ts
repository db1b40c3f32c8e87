/** Groups are in order of first appearance. Neither Hermes nor Node 20 has `Map.groupBy`. */
export function groupByKey<Value>(values: Value[], getKey: (value: Value) => string): [Value, ...Value[]][] {
  const groups = new Map<string, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group === undefined) groups.set(key, [value]);
    else group.push(value);
  }
  return [...groups.values()];
}
