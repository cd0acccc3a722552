const RealDate = Date;

/** The true time, which devices go by whatever the server's clock says. */
export const realNow = () => RealDate.now();

/** Sets the process's clock wrong, until the function returned sets it right. */
export function jumpClock(byMs: number) {
  const now = () => realNow() + byMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given) => Reflect.construct(RealDate, given.length > 0 ? given : [now()]),
    get: (_, name) => (name === 'now' ? now : Reflect.get(RealDate, name)),
  });
  return () => void (globalThis.Date = RealDate);
}
