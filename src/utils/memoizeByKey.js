/** Caches the result of `createValue(key)` for each `key`. An object key is compared by identity. */
export function memoizeByKey(createValue) {
  const values = new Map();

  return function getValue(key) {
    if (!values.has(key)) {
      values.set(key, createValue(key));
    }
    return values.get(key);
  };
}
