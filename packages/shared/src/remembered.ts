/** Works a result out once for each argument, which must never change. */
export function remembered<Key extends object, Value>(of: (key: Key) => Value) {
  const known = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    if (!known.has(key)) known.set(key, of(key));
    return known.get(key) as Value;
  };
}
