/** Works a result out once for each argument, which must never change. */
export function remembered<Key extends object, Value>(of: (key: Key) => Value) {
  const known = new WeakMap<Key, { value: Value }>();
  return (key: Key): Value => {
    let result = known.get(key);
    if (!result) known.set(key, (result = { value: of(key) }));
    return result.value;
  };
}
