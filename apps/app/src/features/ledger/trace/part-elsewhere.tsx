import type { ReactNode } from 'react';
import { formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { EarlierSeasons } from '~/ui/earlier';
import { Notice } from '~/ui/status';

/** Says that a trace on this device is not whole, so that nobody takes the missing lots for none. */
export function PartElsewhere({ share }: { share: number }): ReactNode {
  if (share === 0) return null;
  return (
    <>
      <Notice tone="neutral">
        {t(
          '{{share}} of this lot comes from lots of earlier seasons or other sections, which this device does not hold.',
          { share: formatShare(share) },
        )}
      </Notice>
      <EarlierSeasons />
    </>
  );
}

/**
 * Says that a list of lots on this device is not whole. No lot that belongs in it is older than the instant
 * `from`.
 */
export function LotsElsewhere({ from }: { from: string }): ReactNode {
  return (
    <>
      <Notice tone="neutral">
        {t(
          'Lots of earlier seasons or other sections are missing here, since this device does not hold them.',
        )}
      </Notice>
      <EarlierSeasons needed={from.slice(0, 10)} />
    </>
  );
}
