import { tellApart } from '@trace/domain/farms/producers/tell-apart';
import { mergeProducers } from '@trace/domain/modules';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Checkbox } from '~/ui/choice';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { MergeDialog } from './merge-dialog';
import { readLikelyPairs, saySigns, type Compared, type Pair } from './twins';

const sayRecord = ({ name, code }: Compared): string => dotted(name, code);

export function DuplicatesScreen(): ReactNode {
  const { can } = useWorkplace();
  const [open, setOpen] = useState<Pair>();
  const device = useDevice();
  const [showsApart, setShowsApart] = useState(false);
  const pairs = useLocal(['likely duplicates'], readLikelyPairs);
  const listing = useListed(
    pairs?.filter(({ isApart }) => showsApart || !isApart),
    50,
  );
  const apartCount = pairs?.filter(({ isApart }) => isApart).length ?? 0;
  async function toggleApart({ older, newer, isApart }: Pair): Promise<void> {
    await device.run(tellApart, { producer_id: older.id, other_id: newer.id, apart: !isApart });
    setOpen(undefined);
  }
  return (
    <Screen
      kind="narrow"
      title={t('Likely duplicates')}
      subtitle={t('People who may be registered twice')}
      back="/producers"
    >
      {listing.total === undefined && <Loading />}
      {listing.total === 0 && (
        <Empty
          icon={Users}
          title={t('No likely duplicates')}
          text={t('Names, villages, phone numbers, national ids and plots were compared.')}
        />
      )}
      {Boolean(listing.total) && (
        <RowsCard
          listing={listing}
          item={(pair) => ({
            title: `${sayRecord(pair.older)}\n${sayRecord(pair.newer)}`,
            detail: dotted(pair.isApart && t('Not the same person'), saySigns(pair.signs)),
            ...(can(mergeProducers)
              ? { opens: true, onPress: () => setOpen(pair) }
              : { href: `/producers/${pair.newer.id}` }),
          })}
          empty=""
        />
      )}
      {apartCount > 0 && (
        <Checkbox
          label={t('Also show those who are not the same person')}
          value={showsApart}
          onChange={setShowsApart}
        />
      )}
      {open && (
        <MergeDialog
          from_id={open.newer.id}
          into_id={open.older.id}
          actions={[
            {
              label: open.isApart ? t('List them again') : t('Not the same person'),
              onPress: () => tryAction(() => toggleApart(open)),
            },
          ]}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
