/** A command's data with each id under one of these names replaced, also in its lists. */
export function replaceIds(
  data: unknown,
  names: readonly string[],
  current: (id: string) => string,
): unknown {
  if (typeof data !== 'object' || data === null || Array.isArray(data)) return data;
  let replaced = data;
  for (const [name, value] of Object.entries(data)) {
    const follow = (each: unknown): unknown =>
      typeof each === 'string' && names.includes(name) ? current(each) : replaceIds(each, names, current);
    if (Array.isArray(value)) replaced = { ...replaced, [name]: value.map(follow) };
    else if (typeof value === 'string' && names.includes(name))
      replaced = { ...replaced, [name]: current(value) };
  }
  return replaced;
}
