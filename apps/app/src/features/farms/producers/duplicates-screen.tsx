import { mergeProducers } from '@trace/domain/modules';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { MergeDialog } from './merge-dialog';
import { readLikelyPairs, saySigns, type Compared, type Pair } from './twins';

const sayRecord = ({ name, code }: Compared): string => dotted(name, code);

export function DuplicatesScreen(): ReactNode {
  const [{ can }, [open, setOpen]] = [useWorkplace(), useState<Pair>()];
  const listing = useListed(useLocal(['likely duplicates'], readLikelyPairs) ?? undefined, 50);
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
            detail: saySigns(pair.signs),
            ...(can(mergeProducers)
              ? { opens: true, onPress: () => setOpen(pair) }
              : { href: `/producers/${pair.newer.id}` }),
          })}
          empty=""
        />
      )}
      {open && (
        <MergeDialog from_id={open.newer.id} into_id={open.older.id} onClose={() => setOpen(undefined)} />
      )}
    </Screen>
  );
}
