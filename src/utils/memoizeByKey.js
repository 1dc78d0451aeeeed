/** Caches the result of `createValue(key)` for each primitive key. */
export function memoizeByKey(createValue) {
  const values = new Map();

  return function getValue(key) {
    if (!values.has(key)) {
      values.set(key, createValue(key));
    }
    return values.get(key);
  };
}
