const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Swaps the player ids in a recording. One that holds none of them keeps its identity. */
export function withIdsReplaced<T>(value: T, replacements: Record<string, string>): T {
  if (Object.keys(replacements).length === 0) return value;
  const text = JSON.stringify(value);
  const replaced = text.replace(UUID, (found) => replacements[found] ?? found);
  return replaced === text ? value : JSON.parse(replaced);
}
