/** Returns `reserveName(baseName, extension)`, which numbers a name that differs from an earlier one by case at most. */
export function createNameRegistry() {
  const reservedKeys = new Set();
  // Both conversions are needed for letters with two forms of one case, such as σ and ς.
  const getKey = (name) => name.toUpperCase().toLowerCase();

  return function reserveName(baseName, extension) {
    let name = `${baseName}.${extension}`;
    for (let copyNumber = 2; reservedKeys.has(getKey(name)); copyNumber++) {
      name = `${baseName} (${copyNumber}).${extension}`;
    }
    reservedKeys.add(getKey(name));
    return name;
  };
}
