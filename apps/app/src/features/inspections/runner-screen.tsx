import type { Standard } from '@trace/domain/standards/records';
import { applyStandard } from '@trace/domain/standards/standards';
import { router, useLocalSearchParams } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { ProducerPicker } from '~/features/farms/producers/producer-picker';
import { useProducer } from '~/features/farms/producers/queries';
import { familyOptions, titleOf, useChecklist, useStandards } from '~/features/standards/queries';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Picker } from '~/ui/picker';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Runner } from './runner';
import { draftName } from './visit';

function Unfinished({ standards }: { standards: readonly Standard[] }): ReactNode {
  const drafts = useLocal(['unfinished inspections'], async (db) => {
    const rows = await db
      .selectFrom('drafts')
      .select('name')
      .where('name', 'like', draftName('%', '%'))
      .execute();
    const visits = rows.map(({ name }) => name.split(' ').slice(1) as [string, string]);
    const producers = await db
      .selectFrom('producers')
      .select(['id', 'name'])
      .where(
        'id',
        'in',
        visits.map(([id]) => id),
      )
      .execute();
    return visits.map(([producer, standard]) => ({
      producer,
      standard,
      name: producers.find(({ id }) => id === producer)?.name ?? '',
    }));
  });
  if (!drafts?.length) return null;
  return (
    <Card list title={t('Unfinished on this device')}>
      {drafts.map(({ name, ...visit }) => {
        const standard = standards.find(({ id }) => id === visit.standard);
        return (
          <Item
            key={visit.producer + visit.standard}
            icon={ClipboardPen}
            title={name}
            detail={standard && titleOf(standard)}
            onPress={() => router.setParams(visit)}
          />
        );
      })}
    </Card>
  );
}

function Start({
  standards,
  producerId,
}: {
  standards: readonly Standard[];
  producerId?: string;
}): ReactNode {
  const { can } = useWorkplace();
  const offered = standards.filter(({ applied, state }) => applied && state === 'published');
  const [producer, setProducer] = useState(producerId ?? null);
  const [standard, setStandard] = useState(
    familyOptions(offered).length === 1 ? (offered[0]?.id ?? null) : null,
  );
  return (
    <Screen
      kind="form"
      title={t('New inspection')}
      back="/inspections"
      primary={
        offered.length > 0 && {
          label: t('Start inspection'),
          disabled: !producer || !standard,
          onPress: () => router.setParams({ producer, standard }),
        }
      }
    >
      <Unfinished standards={standards} />
      {offered.length === 0 ? (
        <Empty
          icon={BookCheck}
          title={t('No standard to inspect against')}
          text={t('Ask an admin to apply or publish one under Standards.')}
          action={can(applyStandard) && { label: t('Choose a standard'), href: '/standards' }}
        />
      ) : (
        <Card>
          <ProducerPicker label={t('Producer')} value={producer} onChange={setProducer} />
          <Picker
            label={t('Standard')}
            options={offered.map((option) => ({ value: option.id, label: titleOf(option) }))}
            value={standard}
            onChange={setStandard}
          />
        </Card>
      )}
    </Screen>
  );
}

export function RunnerScreen(): ReactNode {
  const params = useLocalSearchParams<{ producer?: string; standard?: string }>();
  const [standards, producer, checklist] = [
    useStandards(),
    useProducer(params.producer),
    useChecklist(params.standard),
  ];
  if (!standards || !checklist || producer === undefined) return <Loading />;
  const standard = standards.find(({ id }) => id === params.standard);
  if (!producer || !standard || checklist.length === 0)
    return <Start standards={standards} producerId={producer?.id} />;
  return (
    <Runner key={producer.id + standard.id} producer={producer} standard={standard} checklist={checklist} />
  );
}
