/** The first of `code-2`, `code-3` and so on that nothing has. */
export function withFreeSuffix(code: string, isTaken: (code: string) => unknown): string {
  let suffix = 2;
  while (isTaken(`${code}-${suffix}`)) suffix += 1;
  return `${code}-${suffix}`;
}
