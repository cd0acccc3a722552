import { refuse } from '@trace/domain/engine/refusals';
import { recordAttendance } from '@trace/domain/projects/attendance';
import type { Activity } from '@trace/domain/projects/records';
import { worthOf } from '@trace/domain/projects/supplies';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { holderOf } from '~/features/farms/producers/card-holders';
import { ProducerPicker } from '~/features/farms/producers/producer-picker';
import { readCardHolder } from '~/features/farms/producers/queries';
import { Scanner } from '~/features/scanning/scanner';
import { DayInput } from '~/forms/day-field';
import { dotted, formatMoney, readEntry } from '~/i18n/format';
import { sayError, t } from '~/i18n/t';
import { Button, IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { Input } from '~/ui/input';
import { Column, Grid } from '~/ui/layout';
import { confirm } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Notice } from '~/ui/status';
import type { Tone } from '~/ui/theme';
import { sayLoanTerms, sayStock } from './labels';
import { hasAttended, useExpectedProducers, useSupplies } from './queries';

/** The project's participants who are not recorded yet, to tick off from a paper list. */
function Expected({ activity, onPick }: { activity: Activity; onPick: (id: string) => void }): ReactNode {
  const listing = useExpectedProducers(activity);
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Participants not recorded yet')}
      listing={listing}
      item={({ id, name, code, village }) => ({
        title: name,
        detail: dotted(code, village),
        trailing: (
          <IconButton
            label={t('Record {{name}}', { name })}
            icon={Plus}
            color="primary"
            onPress={() => onPick(id)}
          />
        ),
      })}
      empty=""
    />
  );
}

/** Takes one card after another. Each is saved as it is read. */
export function RollCall({ activity }: { activity: Activity }): ReactNode {
  const device = useDevice();
  const [isScanning, setScanning] = useState(false);
  const [each, setEach] = useState('');
  const [date, setDate] = useState<string | null>(null);
  const [last, setLast] = useState<{ tone: Tone; text: string }>();
  const handsOut = activity.tally === 'quantity';
  const supply = useSupplies()?.find(({ id }) => id === activity.supply_id);

  async function record(named: string): Promise<typeof last> {
    const received = handsOut ? Number(readEntry(each)) : undefined;
    if (handsOut && !received)
      return { tone: 'bad', text: t('Enter first how much each producer receives.') };
    const { db } = device;
    const { id: producer_id, name } = (await readCardHolder(db, named)) ?? refuse('not_found');
    const earlier = await hasAttended(db, producer_id, activity.id);
    const again = {
      title: t('Hand out again?'),
      text: t('{{name}} is already recorded.', { name }),
      yes: t('Record again'),
    };
    if (earlier && !(handsOut && (await confirm(again)))) return { tone: 'warn', text: again.text };
    const short = supply &&
      received &&
      received > supply.in_stock && {
        title: t('More than is in stock?'),
        text: t('The stock shows {{quantity}}.', { quantity: sayStock(supply) }),
        yes: t('Hand out'),
      };
    if (short && !(await confirm(short))) return { tone: 'warn', text: short.text };

    const { unit_price, currency = '' } = supply ?? {};
    await device.run(recordAttendance, { activity_id: activity.id, producer_id, received, unit_price, date });
    if (unit_price && received) {
      const amount = formatMoney(worthOf(received, unit_price, currency), currency);
      return { tone: 'good', text: t('{{name}} is recorded, with a loan of {{amount}}.', { name, amount }) };
    }
    return { tone: 'good', text: t('{{name}} is recorded.', { name }) };
  }
  async function recordCard(text: string): Promise<typeof last> {
    const holder = await holderOf(device.db, text);
    return holder.problem === undefined ? record(holder.id) : { tone: 'bad', text: holder.problem };
  }
  const show = (recording: Promise<typeof last>): void =>
    void recording.then(setLast, (error: unknown) => setLast({ tone: 'bad', text: sayError(error) }));

  return (
    <>
      <Card title={handsOut ? t('Record who received inputs') : t('Record who attended')}>
        {handsOut && (
          <Input
            label={t('Each receives')}
            value={each}
            onChangeText={setEach}
            inputMode="decimal"
            suffix={activity.unit ?? undefined}
            hint={
              supply &&
              dotted(t('{{quantity}} in stock', { quantity: sayStock(supply) }), sayLoanTerms(supply))
            }
          />
        )}
        <DayInput
          label={t('Date')}
          optional
          hint={t('Today, unless you are copying an earlier list from paper.')}
          value={date}
          onChange={setDate}
        />
        {isScanning && <Scanner readsBarcodes onScan={(text) => show(recordCard(text))} />}
        {last && <Notice tone={last.tone}>{last.text}</Notice>}
        <Grid min={280}>
          <Column fill justify="flex-end" style={{ flexBasis: 'auto' }}>
            <Button
              kind={isScanning ? 'secondary' : 'primary'}
              icon={ScanLine}
              label={isScanning ? t('Stop scanning') : t('Scan cards')}
              onPress={() => setScanning(!isScanning)}
            />
          </Column>
          <ProducerPicker
            isScannable={false}
            label={t('Without a card')}
            value={null}
            onChange={(id) => id && show(record(id))}
          />
        </Grid>
      </Card>
      <Expected activity={activity} onPick={(id) => show(record(id))} />
    </>
  );
}
