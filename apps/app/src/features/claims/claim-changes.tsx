import { noteRelabelled } from '@trace/domain/claims/claim-changes';
import { MAX_INPUTS } from '@trace/domain/ledger/ledger';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListing, useLocal, type LocalListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useClaimWords } from '~/features/ledger/claim-words';
import { useLotCells } from '~/features/ledger/lot-cells';
import { PrintLabelButton, usePrintLabels } from '~/features/ledger/lot-labels';
import { lotItem, type LotRow } from '~/features/ledger/lot-rows';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import type { Cells } from '~/ui/exported';
import type { ItemProps } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { selectChanged, selectDue, type Changed } from './queries';

function useDue(pageSize?: number): LocalListing<Changed> {
  const own = useWorkplace().ownFacilities.map(({ id }) => id);
  return useListing(['changed claims', own], (db) => selectDue(db, own), pageSize);
}

function useSayChange(): (lot: Changed) => string {
  const sayClaim = useClaimWords();
  return (lot) => t('Was: {{was}}. Now: {{now}}.', { was: sayClaim(lot.was), now: sayClaim(lot) });
}

/** A notice on Home that counts the lots whose certification has changed. */
export function ChangedClaims(): ReactNode {
  const { total } = useDue(1);
  if (!total) return null;
  return (
    <Notice
      tone="warn"
      title={plural(
        total,
        'The certification of {{count}} lot has changed',
        'The certification of {{count}} lots has changed',
      )}
      action={{ label: t('See which'), href: '/lots/claim-changes' }}
    >
      {t('Print the labels again, and check where the goods are stored.')}
    </Notice>
  );
}

/** On a lot's page. `onWhy` shows what its claim is made of. */
export function ClaimChangeNotice({ lot, onWhy }: { lot: LotRow; onWhy: () => void }): ReactNode {
  const device = useDevice();
  const { ownFacilities } = useWorkplace();
  const sayChange = useSayChange();
  const own = ownFacilities.map(({ id }) => id);
  const changed = useLocal(['changed claim', lot.id, own], (db) =>
    selectDue(db, own).where('lots.id', '=', lot.id).executeTakeFirst(),
  );
  if (!changed) return null;
  const advice =
    lot.state === 'dispatched'
      ? t('Check what you told its buyer.')
      : t('Print its label again, and check where it is stored.');
  return (
    <Column gap={8}>
      <Notice
        tone="warn"
        title={t('Its certification has changed')}
      >{`${sayChange(changed)} ${advice}`}</Notice>
      <Row wrap>
        <Button label={t('See why')} onPress={onWhy} />
        {lot.state !== 'dispatched' && <PrintLabelButton lot={lot} />}
        <Button
          label={t('I have seen to it')}
          icon={Check}
          onPress={() => tryAction(() => device.run(noteRelabelled, { lot_ids: [lot.id] }))}
        />
      </Row>
    </Column>
  );
}

export function ClaimChangesScreen(): ReactNode {
  const device = useDevice();
  const sayChange = useSayChange();
  const lotCells = useLotCells();
  const due = useDue(25);
  const all = useListing(['all changed claims'], selectChanged, 10);
  const readDue = (): Promise<Changed[]> => due.read(MAX_INPUTS);
  const print = usePrintLabels(async () => (await readDue()).filter(({ remaining_g }) => remaining_g > 0));
  const rows = {
    item: (lot: Changed): ItemProps => ({
      ...lotItem(lot),
      detail: dotted(sayChange(lot), lot.facility),
      href: `/lots/${lot.id}?view=claim`,
    }),
    exported: (lot: Changed): Cells => ({ ...lotCells(lot), [t('Details')]: sayChange(lot) }),
  };
  async function finish(): Promise<void> {
    const question = {
      title: t('Have you seen to all of them?'),
      text: t('They leave Home, and stay in the list of all changes.'),
      yes: t('Yes'),
    };
    if (await confirm(question))
      await tryAction(async () =>
        device.run(noteRelabelled, { lot_ids: (await readDue()).map(({ id }) => id) }),
      );
  }
  return (
    <Screen
      kind="narrow"
      title={t('Certification changes')}
      back="/lots"
      primary={Boolean(due.total) && print}
      actions={[Boolean(due.total) && { label: t('I have seen to them'), icon: Check, onPress: finish }]}
    >
      <RowsCard
        title={t('To see to')}
        listing={due}
        {...rows}
        empty={t('Every label and paper says what is true.')}
      />
      {Boolean(all.total) && <RowsCard title={t('All changes')} listing={all} {...rows} empty="" />}
    </Screen>
  );
}
