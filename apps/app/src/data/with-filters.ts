/** An address with the filters that have a value. */
export function withFilters(path: string, filters: Record<string, string | null | undefined>): string {
  const search = new URLSearchParams(
    Object.entries(filters).filter((entry): entry is [string, string] => Boolean(entry[1])),
  ).toString();
  return search ? `${path}?${search}` : path;
}
