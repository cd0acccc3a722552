import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ON_HOLD } from '~/features/ledger/labels';
import { dotted, formatDay, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { useOpenProcesses } from './queries';

/** The goods in an open process are in no stock list, so Home keeps them in sight. */
export function OpenProcesses(): ReactNode {
  const { facility, ownFacilities } = useWorkplace();
  const own = ownFacilities.map(({ id }) => id);
  const listing = useOpenProcesses(own);
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Processes under way')}
      listing={listing}
      item={({ id, name, facility_id, input_g, opened_at, hold_ids }) => ({
        icon: Hourglass,
        title: name,
        detail: dotted(facility(facility_id)?.name, formatDay(opened_at)),
        trailing: (
          <>
            <Text variant="strong">{formatQuantity(input_g)}</Text>
            {hold_ids.length > 0 && <Badge {...ON_HOLD} />}
          </>
        ),
        href: `/processes/${id}`,
      })}
      empty=""
    />
  );
}
