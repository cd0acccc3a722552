import type { ReactNode } from 'react';
import { DialogFrame, type DialogProps } from './dialog-frame';
import { Overlays } from './overlays';

/** A sheet on a phone, and a box of readable width on a desktop. It is open while it is rendered. */
export function Dialog(props: DialogProps): ReactNode {
  return <DialogFrame {...props} above={<Overlays />} />;
}
