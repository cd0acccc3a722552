import { readCard } from '@trace/domain/producers/card';
import { recordAttendance } from '@trace/domain/projects/attendance';
import type { Activity } from '@trace/domain/projects/records';
import { refuse } from '@trace/domain/refusals';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { ProducerPicker } from '~/features/producers/producer-picker';
import { Scanner } from '~/features/scanning/scanner';
import { readEntry } from '~/i18n/format';
import { sayError, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Input } from '~/ui/input';
import { confirm } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import type { Tone } from '~/ui/theme';

/** Takes one card after another. Each is saved as it is read. */
export function RollCall({ activity }: { activity: Activity }): ReactNode {
  const device = useDevice();
  const [isScanning, setScanning] = useState(false);
  const [each, setEach] = useState('');
  const [last, setLast] = useState<{ tone: Tone; text: string }>();
  const handsOut = activity.tally === 'quantity';

  async function record(producer_id: string | undefined): Promise<typeof last> {
    if (!producer_id) return { tone: 'bad', text: t('This is not a producer card.') };
    const received = handsOut ? Number(readEntry(each)) : undefined;
    if (handsOut && !received)
      return { tone: 'bad', text: t('Enter first how much each producer receives.') };
    const { db } = device;
    const { name } =
      (await db.selectFrom('producers').select('name').where('id', '=', producer_id).executeTakeFirst()) ??
      refuse('not_found');
    const earlier = await db
      .selectFrom('attendances')
      .select('id')
      .where('producer_id', '=', producer_id)
      .where('activity_id', '=', activity.id)
      .where('deleted_at', 'is', null)
      .executeTakeFirst();
    const again = {
      title: t('Hand out again?'),
      text: t('{{name}} is already recorded.', { name }),
      yes: t('Record again'),
    };
    if (earlier && !(handsOut && (await confirm(again)))) return { tone: 'warn', text: again.text };
    await device.run(recordAttendance, { activity_id: activity.id, producer_id, received });
    return { tone: 'good', text: t('{{name}} is recorded.', { name }) };
  }
  const take = (id: string | undefined): void =>
    void record(id).then(setLast, (error: unknown) => setLast({ tone: 'bad', text: sayError(error) }));

  return (
    <Card title={handsOut ? t('Record who received inputs') : t('Record who attended')}>
      {handsOut && (
        <Input
          label={t('Each receives')}
          value={each}
          onChangeText={setEach}
          inputMode="decimal"
          suffix={activity.unit ?? undefined}
        />
      )}
      {isScanning && <Scanner onScan={(text) => take(readCard(text))} />}
      {last && <Notice tone={last.tone}>{last.text}</Notice>}
      <Button
        kind={isScanning ? 'secondary' : 'primary'}
        icon={ScanLine}
        label={isScanning ? t('Stop scanning') : t('Scan cards')}
        onPress={() => setScanning(!isScanning)}
      />
      <ProducerPicker label={t('Without a card')} value={null} onChange={(id) => id && take(id)} />
    </Card>
  );
}
