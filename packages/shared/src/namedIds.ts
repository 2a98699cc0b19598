const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every id in a value, however deep, keys included. */
export const idsNamedIn = (value: object): string[] => JSON.stringify(value).match(UUID) ?? [];

export const withIdsReplaced = <Value>(value: Value, replace: (id: string) => string): Value =>
  JSON.parse(JSON.stringify(value).replace(UUID, replace));
