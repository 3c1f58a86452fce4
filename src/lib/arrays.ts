export function toggleItem<T>(items: T[], item: T): T[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** Chooses an element by `key`, always the same one. `items` must not be empty. */
export function pickByKey<T>(items: readonly T[], key: string): T {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return items[hash % items.length] as T;
}
