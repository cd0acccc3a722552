// iOS drops a dialog, a picker or a share sheet that is presented while a dialog is still being dismissed. React
// Native reports no end of that for a Modal that was unmounted, so the next one waits a moment.
import { useEffect, useState } from 'react';

const DISMISSAL_MS = 250;

let goneAt = 0;
const timeLeft = (): number => Math.min(goneAt - Date.now(), DISMISSAL_MS);
const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Whether a dialog that has just been rendered may be shown yet. */
export function useModalTurn(): boolean {
  const [isShown, setShown] = useState(false);
  // React cleans up after the dialog that goes before it runs the effect of the one that comes.
  useEffect(() => {
    const timer = timeLeft() > 0 ? setTimeout(() => setShown(true), timeLeft()) : undefined;
    // oxlint-disable-next-line react/set-state-in-effect -- Whether another is going is not known while rendering.
    if (timer === undefined) setShown(true);
    return () => {
      clearTimeout(timer);
      goneAt = Date.now() + DISMISSAL_MS;
    };
  }, []);
  return isShown;
}

/** To be awaited before one of the system's own sheets is opened. */
export async function afterDialogs(): Promise<void> {
  // The tap that asks for the sheet may also close a dialog, which React has yet to unmount.
  await pause(0);
  if (timeLeft() > 0) await pause(timeLeft());
}
