import { recordPurchase } from '@trace/domain/buying/purchase';
import { documents } from '@trace/domain/documents/records';
import { furtherColumns } from '@trace/domain/engine/record-type';
import { reportCase } from '@trace/domain/fair-work/cases';
import { cases, householdVisits, people } from '@trace/domain/fair-work/records';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { plots } from '@trace/domain/farms/plots/records';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { producers, type Producer } from '@trace/domain/farms/producers/records';
import { purchases } from '@trace/domain/ledger/records';
import { mergeProducers } from '@trace/domain/modules';
import { accounts } from '@trace/domain/money/records';
import { standings } from '@trace/domain/standings/records';
import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useCustomFacts } from '~/features/base/custom-fields/fields';
import { SyncBadge } from '~/features/base/sync-badge';
import { ProducerPurchases } from '~/features/buying/producer-purchases';
import { ProducerEstimates } from '~/features/claims/producer-estimates';
import { DocumentsCard } from '~/features/documents/documents-card';
import { NewCaseDialog } from '~/features/fair-work/case-dialogs';
import { ProducerCases } from '~/features/fair-work/case-rows';
import { HouseholdVisits } from '~/features/fair-work/household-visits';
import { ProducerPeople } from '~/features/fair-work/people';
import { ProducerPlots } from '~/features/farms/plots/producer-plots';
import { GENDER_LABELS, sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { MergeDialog } from '~/features/farms/producers/merge-dialog';
import { readCardHolder, type LocalProducer } from '~/features/farms/producers/queries';
import { MergedRecords, SuffixNotice } from '~/features/farms/producers/record-notices';
import { ProducerAccount } from '~/features/money/producer-account';
import { Photo } from '~/features/photos/photo';
import { usePrintCards } from '~/features/printing/producer-cards';
import { Consent } from '~/features/privacy/consent';
import { ProducerActivities } from '~/features/projects/activity-cards';
import { FarmPlan } from '~/features/projects/farm-plan';
import { ProducerStandings } from '~/features/standings/standings-of';
import { SubjectSubmissions } from '~/features/surveys/subject-submissions';
import { FieldValue } from '~/features/sync/field-value';
import { useArchive, useRestore } from '~/forms/use-archive';
import { countryName, dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { EarlierOf } from '~/ui/earlier';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Row, TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';

/**
 * The fields that this screen lays out by hand. Any other field of the record is shown after them
 * automatically.
 */
const LAID_OUT = [
  'code',
  'name',
  'consent',
  'village',
  'region',
  'country',
  'group',
  'gender',
  'birth_year',
  'household_size',
  'mobile_money',
  'card',
];

function Profile({ producer }: { producer: LocalProducer }): ReactNode {
  const { can, reads } = useWorkplace();
  const { id, status, gender } = producer;
  const custom = useCustomFacts('producers', producer.custom);
  const isLive = !producer.deleted_at;
  const printCard = usePrintCards(async () => [producer], t('Print card'));
  const archive = useArchive(producerCommands.archive, producer, producer.name);
  const restore = useRestore(producerCommands.restore, producer.consent && producer, producer.name);
  const [isMerging, setMerging] = useState(false);
  const [isReporting, setReporting] = useState(false);
  return (
    <Screen
      title={sayProducer(producer.name)}
      subtitle={dotted(producer.code, producer.village)}
      back="/producers"
      primary={
        isLive &&
        can(recordPurchase) && {
          label: t('Record purchase'),
          icon: Scale,
          href: `/purchases/new?producer=${id}`,
        }
      }
      actions={[
        isLive &&
          can(producerCommands.update) && { label: t('Edit'), icon: Pencil, href: `/producers/${id}/edit` },
        isLive && printCard,
        isLive &&
          can(plotCommands.create) && {
            label: t('Import plots'),
            icon: FileUp,
            href: `/import/plots?producer=${id}`,
          },
        producer.consent &&
          can(mergeProducers) && { label: t('Merge'), icon: Merge, onPress: () => setMerging(true) },
        producer.consent &&
          can(reportCase) &&
          !reads(cases) && { label: t('Report a concern'), icon: Flag, onPress: () => setReporting(true) },
        archive,
        restore,
      ]}
    >
      {producer.deleted_at && (
        <Notice tone="neutral">{t('Archived on {{day}}.', { day: formatDay(producer.deleted_at) })}</Notice>
      )}
      {isMerging && <MergeDialog from_id={id} onClose={() => setMerging(false)} />}
      {isReporting && <NewCaseDialog producerId={id} onClose={() => setReporting(false)} />}
      <SuffixNotice producer={producer} />
      <MergedRecords producerId={id} />
      <Card>
        {producer.photo_key && <Photo photoKey={producer.photo_key} />}
        <Row wrap>
          {status && <Badge {...STATUS_LOOKS[status]} />}
          <SyncBadge state={producer.sync_state} />
        </Row>
        <Facts
          facts={[
            [t('Village'), producer.village],
            [t('Region'), producer.region],
            [t('Country'), countryName(producer.country)],
            [t('Section'), producer.group],
            [t('Gender'), gender && t(GENDER_LABELS[gender])],
            [t('Birth year'), producer.birth_year],
            [t('Household size'), producer.household_size],
            [t('Mobile money number'), producer.mobile_money],
            [t('Card'), producer.card?.replace(/^(.{24}).+/, '$1…')],
            ...furtherColumns(producers, LAID_OUT).map(([name, { label = name }]): [string, ReactNode] => {
              const value = producer[name as keyof Producer];
              return [
                t(label),
                value !== null && <FieldValue key={name} field={name} value={value} names={{}} />,
              ];
            }),
            ...custom,
          ]}
        />
      </Card>
      {reads(purchases) && <EarlierOf subject={id} />}
      <TwoColumns>
        {reads(plots) && <ProducerPlots producer={producer} />}
        {reads(accounts) && <ProducerAccount producerId={id} />}
        {reads(accounts) && <ProducerEstimates producerId={id} />}
        {reads(purchases) && <ProducerPurchases producerId={id} />}
        {reads(standings) && <ProducerStandings producer={producer} />}
        <FarmPlan producerId={id} />
        <ProducerActivities producerId={id} />
        {reads(people) && <ProducerPeople producer={producer} />}
        {reads(householdVisits) && <HouseholdVisits producer={producer} />}
        {reads(cases) && <ProducerCases producerId={id} />}
        <SubjectSubmissions producerId={id} />
        {producer.consent && reads(documents, 'producer_id') && <DocumentsCard owner={{ producer_id: id }} />}
        <Consent producer={producer} />
      </TwoColumns>
    </Screen>
  );
}

export function ProducerDetail({ id }: { id: string }): ReactNode {
  return (
    <Found record={useLocal(['card holder', id], (db) => readCardHolder(db, id))} back="/producers">
      {(producer) => <Profile key={producer.id} producer={producer} />}
    </Found>
  );
}

export function ProducerScreen(): ReactNode {
  return <ProducerDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
