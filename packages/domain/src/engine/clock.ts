/**
 * When the user acted, as far as the device's clock can be believed: not before the last step of the feed that
 * it had pulled, and not after the change arrived. A step is the server's time, in milliseconds.
 */
export function boundedTime(byClock: string, seenStep: number | undefined, arrivedAt?: string): string {
  const notBefore = Math.max(Date.parse(byClock), seenStep ?? 0);
  return new Date(Math.min(notBefore, arrivedAt ? Date.parse(arrivedAt) : Infinity)).toISOString();
}
