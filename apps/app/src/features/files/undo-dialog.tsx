import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Problem } from '@trace/domain/engine/refusals';
import type { Import, ImportRow } from '@trace/domain/imports/records';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListed } from '~/data/listed';
import { dotted, formatNumber } from '~/i18n/format';
import { msg, plural, sayProblem, t } from '~/i18n/t';
import { Dialog } from '~/ui/dialog';
import { Facts } from '~/ui/facts';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { placeOf } from './row-words';

interface Account {
  removed: number;
  set_back: number;
  kept: number;
  rows: (Pick<ImportRow, 'line' | 'place' | 'title'> & Problem)[];
}

const WHAT_HAPPENS = {
  producers: msg(
    'New producers are archived and their codes freed. Changes are set back, and statuses taken back.',
  ),
  plots: msg('New plots are archived as mistakes, and changed ones are set back.'),
  purchases: msg('New purchases are voided with their lots and payments, and changed ones are set back.'),
  checklist: msg('New requirements are removed, and changed ones are set back.'),
};

function AccountOf({ removed, set_back, kept, rows }: Account): ReactNode {
  const listing = useListed(
    rows.map((row) => ({ ...row, id: String(row.line) })),
    5,
  );
  return (
    <>
      <Facts
        facts={[
          [t('To remove'), formatNumber(removed)],
          [t('To set back'), formatNumber(set_back)],
          [t('To stay'), formatNumber(kept)],
        ]}
      />
      {kept > 0 && (
        <RowsCard
          title={t('What cannot be undone')}
          listing={listing}
          empty=""
          item={(row) => ({ title: dotted(placeOf(row), row.title), detail: sayProblem(row) })}
        />
      )}
    </>
  );
}

/** Shows what an undo would do and what it must leave, before it is done. */
export function UndoDialog({
  record: { id, kind },
  onClose,
}: {
  record: Import;
  onClose: () => void;
}): ReactNode {
  const device = useDevice();
  const queries = useQueryClient();
  const [isBusy, setBusy] = useState(false);
  const path = `/api/imports/${id}/undo`;
  const account = useQuery({
    queryKey: ['undo', id],
    gcTime: 0,
    async queryFn() {
      // What this device has yet to send may be the import itself, or work that rests on it.
      await device.sync();
      return device.api.post<Account>(`${path}?dry_run=true`);
    },
  });
  const due = (account.data?.removed ?? 0) + (account.data?.set_back ?? 0);

  async function undo(): Promise<void> {
    setBusy(true);
    const isDone = await tryAction(() => device.api.post(path));
    await device.sync();
    await queries.invalidateQueries({ queryKey: ['online'] });
    setBusy(false);
    if (isDone) onClose();
  }
  return (
    <Dialog
      title={t('Undo this import?')}
      onClose={onClose}
      primary={{
        label: due > 0 ? plural(due, 'Undo {{count}} row', 'Undo {{count}} rows') : t('Undo import'),
        destructive: true,
        disabled: !account.data,
        busy: isBusy,
        onPress: undo,
      }}
    >
      <Text>{t(WHAT_HAPPENS[kind])}</Text>
      <Online query={account}>{(found) => <AccountOf {...found} />}</Online>
    </Dialog>
  );
}
