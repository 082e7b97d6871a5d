type Values = Record<string, unknown>;

/** Deep equality as JSON sees it: a key whose value is undefined equals an absent key. */
export function isJsonEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (!isObject(left) || !isObject(right)) return false;
  for (const key in left) {
    if (!isJsonEqual(left[key], right[key])) return false;
  }
  for (const key in right) {
    if (left[key] === undefined && right[key] !== undefined) return false;
  }
  return true;
}

function isObject(value: unknown): value is Values {
  return typeof value === 'object' && value !== null;
}
