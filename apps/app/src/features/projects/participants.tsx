import { enrolProducers, unenrolProducer } from '@trace/domain/projects/attendance';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { ProducerPicker } from '~/features/farms/producers/producer-picker';
import { usePlaces } from '~/features/farms/producers/queries';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { Grid } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { RowsCard } from '~/ui/rows-card';
import { readProducersOfVillage, useParticipants } from './queries';

export function Participants({ projectId: project_id }: { projectId: string }): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const villages = usePlaces('village');
  const listing = useParticipants(project_id);
  const enrol = (producer_ids: string[]): Promise<unknown> =>
    device.run(enrolProducers, { project_id, producer_ids });
  async function enrolVillage(village: string): Promise<void> {
    const rows = await readProducersOfVillage(device.db, village);
    await enrol(rows.map(({ id }) => id));
  }
  return (
    <>
      {can(enrolProducers) && (
        <Card>
          <Grid min={240}>
            <ProducerPicker
              label={t('Add a producer')}
              value={null}
              onChange={(id) => void (id && tryAction(() => enrol([id])))}
            />
            <Picker
              label={t('Add a whole village')}
              options={villages}
              value={null}
              onChange={(village) => void (village && tryAction(() => enrolVillage(village)))}
            />
          </Grid>
        </Card>
      )}
      <RowsCard
        title={plural(listing.total ?? 0, '{{count}} participant', '{{count}} participants')}
        listing={listing}
        exported={({ code, name, village }) => ({
          [t('Code')]: code,
          [t('Name')]: sayProducer(name),
          [t('Village')]: village,
        })}
        item={({ id, name, code, village }) => ({
          title: sayProducer(name),
          detail: dotted(code, village),
          trailing: can(unenrolProducer) && (
            <IconButton
              label={t('Remove {{name}}', { name })}
              icon={X}
              onPress={() => tryAction(() => device.run(unenrolProducer, { project_id, producer_id: id }))}
            />
          ),
        })}
        empty={t('Add producers here. Whoever attends an activity joins by itself.')}
      />
    </>
  );
}
