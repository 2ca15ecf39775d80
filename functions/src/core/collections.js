/** Returns the first item for each distinct `getKey(item)`, in order. */
export function removeDuplicates(items, getKey) {
  return [...groupByKey(items, getKey).values()].map(([firstItem]) => firstItem);
}

/** Equals `Map.groupBy`, which Node 20 lacks. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns a copy of `items` in ascending order of `getValue(item)`, which is called once for each item. */
export function sortByValue(items, getValue) {
  return items
    .map((item) => ({ item, value: getValue(item) }))
    .sort((first, second) => first.value - second.value)
    .map(({ item }) => item);
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}
