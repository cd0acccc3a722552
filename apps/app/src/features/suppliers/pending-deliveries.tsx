import type { ReactNode } from 'react';
import { plural } from '~/i18n/t';
import { Notice } from '~/ui/status';

/** Says that the server is still working some deliveries out, so that the figures below may change. */
export function PendingDeliveries({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <Notice tone="neutral">
      {plural(
        count,
        'The figures of {{count}} delivery are being worked out.',
        'The figures of {{count}} deliveries are being worked out.',
      )}
    </Notice>
  );
}
