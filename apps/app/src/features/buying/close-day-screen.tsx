import { closeDay, planLoads } from '@trace/domain/buying/day-loads';
import { recordCash } from '@trace/domain/money/cash-book';
import { sum } from '@trace/domain/values/quantity';
import Scale from 'lucide-react-native/icons/scale';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { FacilityField, useUsualFacility } from '~/features/base/fields';
import { KeepApart } from '~/features/claims/harvest-claim';
import { useClaimWords } from '~/features/ledger/claim-words';
import { LotLabel } from '~/features/ledger/lot-label';
import { usePrintLabels } from '~/features/ledger/lot-labels';
import { selectLots } from '~/features/ledger/lot-rows';
import { DraftNotice, FormFailure, NumberField, PickerField, saveAction } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { formatDay, formatNumber, formatQuantity, shownUnit } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { Facts } from '~/ui/facts';
import { Item } from '~/ui/item';
import { Grid } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { readHeldAt, readPurchasesAt } from './day-purchases';

function ClosedDay({ loadIds }: { loadIds: string[] }): ReactNode {
  const loads =
    useLocal(['loads', loadIds], (db) =>
      selectLots(db).where('lots.id', 'in', loadIds).orderBy('lots.code').execute(),
    ) ?? [];
  const { can } = useWorkplace();
  return (
    <Screen
      kind="form"
      title={t('The day is closed')}
      back="/lots"
      primary={usePrintLabels(async () => loads)}
    >
      <Notice tone="good">
        {t('Put one label on each load. It is scanned and weighed once when it arrives.')}
      </Notice>
      <Grid min={280} gap={16}>
        {loads.map((load) => (
          <LotLabel key={load.id} lot={load} />
        ))}
      </Grid>
      {can(recordCash) && (
        <Card list>
          <Item icon={Wallet} title={t('Count the cash')} href="/payments/cash" />
        </Card>
      )}
    </Screen>
  );
}

function CloseDayForm({ onClosed }: { onClosed: (loadIds: string[]) => void }): ReactNode {
  const { liveFacilities, remembered, commodity } = useWorkplace();
  const sayClaim = useClaimWords();
  const form = useCommandForm({
    command: closeDay,
    draft: { name: 'close day' },
    defaults: {
      facility_id: useUsualFacility('buying'),
      to_facility: remembered.loads_to,
    },
    toData: ({ loads: typed, facility_id, to_facility }) => ({
      facility_id,
      // The usual destination may be archived or this very facility, and then the field shows as empty.
      to_facility: destinations.find(({ id }) => id === to_facility)?.id,
      loads: planned.map((lots, index) => ({
        ...(typed as object[] | undefined)?.[index],
        lot_id: newId(),
        lot_ids: lots.map(({ id }) => id),
      })),
    }),
    remembers: ({ to_facility }) => ({ loads_to: to_facility }),
    onSaved: ({ data }) => onClosed(data.loads.map(({ lot_id }) => lot_id)),
  });
  const facilityId = form.state.watch('facility_id') as string | undefined;
  const destinations = liveFacilities.filter(({ id }) => id !== facilityId);
  const loads = useLocal(['day loads', facilityId], async (db) =>
    planLoads(await readPurchasesAt(db, facilityId)),
  );
  const planned = loads ?? [];
  const held = useLocal(['held purchases', facilityId], (db) => readHeldAt(db, facilityId)) ?? [];

  return (
    <Screen
      kind="form"
      title={t('Close the day')}
      subtitle={t('Gather purchases into loads')}
      back="/lots"
      primary={
        planned.length > 0 &&
        saveAction(form, plural(planned.length, 'Make {{count}} load', 'Make {{count}} loads'))
      }
    >
      <DraftNotice form={form} />
      <Card>
        <FacilityField form={form} onPick={() => form.state.setValue('loads', null)} />
        <PickerField
          form={form}
          name="to_facility"
          label={t('Send to')}
          optional
          hint={t('Leave it empty to keep the loads here.')}
          options={namedOptions(destinations)}
        />
      </Card>
      {held.length > 0 && (
        <Notice
          tone="bad"
          title={t('On hold under a recall')}
          action={{ label: t('Open the recall'), href: `/recalls/${held[0]?.hold_ids[0]}` }}
        >
          {plural(
            held.length,
            '{{count}} purchase of {{mass}} stays here. Keep it out of the loads.',
            '{{count}} purchases of {{mass}} stay here. Keep them out of the loads.',
            { mass: formatQuantity(sum(held, (lot) => lot.remaining_g)) },
          )}
        </Notice>
      )}
      {planned.map((lots, index) => (
        <Card key={lots[0].id} title={sayClaim(lots[0])}>
          {Boolean(lots[0].awaited?.length) && <KeepApart />}
          <Facts
            facts={[
              [t('Commodity'), commodity(lots[0].commodity_id)?.name],
              [t('Purchases'), formatNumber(lots.length)],
              [t('Oldest purchase'), formatDay(lots[0].made_at)],
              [
                t('Quantity'),
                formatQuantity(
                  sum(lots, (lot) => lot.remaining_g),
                  shownUnit(commodity(lots[0].commodity_id)),
                ),
              ],
            ]}
          />
          <NumberField form={form} name={`loads.${index}.bags`} label={t('Bags')} whole optional />
        </Card>
      ))}
      {!facilityId && <Text color="muted">{t('Choose a facility to see its loads.')}</Text>}
      {!loads && <Loading />}
      {facilityId && loads && planned.length === 0 && (
        <Empty
          icon={Scale}
          title={t('No purchases to load')}
          text={t('Purchases that are still in stock at this facility show here.')}
        />
      )}
      <FormFailure form={form} />
    </Screen>
  );
}

export function CloseDayScreen(): ReactNode {
  const [loadIds, setLoadIds] = useState<string[]>();
  return loadIds ? <ClosedDay loadIds={loadIds} /> : <CloseDayForm onClosed={setLoadIds} />;
}
