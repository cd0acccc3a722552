import { idOfSubject } from '@trace/domain/inspections/subjects';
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
import { familyOptions, readChecklist, titleOf, useStandards } from '~/features/standards/queries';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Checkbox, Choice, namedOptions } from '~/ui/choice';
import { Labelled } from '~/ui/input';
import { Item } from '~/ui/item';
import { Picker } from '~/ui/picker';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { useUnfinishedInspections } from './queries';
import { Runner } from './runner';

function Unfinished({ standards }: { standards: readonly Standard[] }): ReactNode {
  const drafts = useUnfinishedInspections();
  const { facility } = useWorkplace();
  if (!drafts?.length) return null;
  return (
    <Card list title={t('Unfinished on this device')}>
      {drafts.map(({ id, standard, producer }) => (
        <Item
          key={id + standard}
          icon={ClipboardPen}
          title={(producer ?? facility(id))?.name ?? ''}
          detail={dotted(...standards.filter((each) => standard.includes(each.id)).map(titleOf))}
          onPress={() =>
            router.setParams({ producer: producer?.id, site: producer ? undefined : id, standard })
          }
        />
      ))}
    </Card>
  );
}

interface Params {
  producer?: string;
  site?: string;
  /** The versions' ids, joined by commas. */
  standard?: string;
}

function Start({ standards, params }: { standards: readonly Standard[]; params: Params }): ReactNode {
  const { can, hasFarms, liveFacilities, hasAllSections, ownSections } = useWorkplace();
  const [isSite, setIsSite] = useState(Boolean(params.site) || !hasFarms);
  const [producer, setProducer] = useState(params.producer ?? null);
  const [site, setSite] = useState(params.site ?? null);
  const [picked, setPicked] = useState<string[]>();
  const published = standards.filter(({ applied, state }) => applied && state === 'published');
  const suited = published.filter(({ inspects }) => inspects === (isSite ? 'sites' : 'producers'));
  const offered = isSite ? [...new Set([...suited, ...published])] : suited;
  const usual = suited.length > 0 ? suited : offered;
  const chosen = offered.filter(({ id }) =>
    (picked ?? (familyOptions(usual).length === 1 ? [usual[0]?.id] : [])).includes(id),
  );
  // One visit serves one version of each standard.
  const choose = ({ id, family_id }: Standard, isOn: boolean): void =>
    setPicked([
      ...chosen.filter((other) => other.family_id !== family_id).map((other) => other.id),
      ...(isOn ? [id] : []),
    ]);
  const sites = liveFacilities.filter(
    ({ section_id }) => hasAllSections || !section_id || ownSections.some(({ id }) => id === section_id),
  );
  const subject = isSite
    ? { site: site ?? undefined, producer: undefined }
    : { producer: producer ?? undefined, site: undefined };
  return (
    <Screen
      kind="form"
      title={t('New inspection')}
      back="/inspections"
      primary={
        published.length > 0 && {
          label: t('Start inspection'),
          disabled: !(subject.site ?? subject.producer) || chosen.length === 0,
          onPress: () => router.setParams({ ...subject, standard: chosen.map(({ id }) => id).join() }),
        }
      }
    >
      <Unfinished standards={standards} />
      {published.length === 0 ? (
        <Empty
          icon={BookCheck}
          title={t('No standard to inspect against')}
          text={t('Ask an admin to apply or publish one under Standards.')}
          action={can(applyStandard) && { label: t('Choose a standard'), href: '/standards' }}
        />
      ) : (
        <Card>
          {hasFarms && sites.length > 0 && (
            <Choice
              label={t('Visit to')}
              value={isSite ? 'site' : 'producer'}
              onChange={(kind) => setIsSite(kind === 'site')}
              options={[
                { value: 'producer', label: t('A producer') },
                { value: 'site', label: t('A site') },
              ]}
            />
          )}
          {isSite ? (
            <Picker label={t('Site')} options={namedOptions(sites)} value={site} onChange={setSite} />
          ) : (
            <ProducerPicker label={t('Producer')} value={producer} onChange={setProducer} />
          )}
          <Labelled
            label={t('Standards')}
            hint={
              offered.length > 1
                ? t('One visit can serve several. What they share is asked once.')
                : undefined
            }
          >
            {offered.map((standard) => (
              <Checkbox
                key={standard.id}
                label={titleOf(standard)}
                value={chosen.includes(standard)}
                onChange={(isOn) => choose(standard, isOn)}
              />
            ))}
            {offered.length === 0 && (
              <Text color="muted">{t('Ask an admin to apply or publish one under Standards.')}</Text>
            )}
          </Labelled>
        </Card>
      )}
    </Screen>
  );
}

export function RunnerScreen(): ReactNode {
  const params: Params = useLocalSearchParams();
  const { facility } = useWorkplace();
  const standards = useStandards();
  const producer = useProducer(params.producer);
  const ids = params.standard?.split(',') ?? [];
  const checklists = useLocal(['checklists', params.standard], (db) =>
    Promise.all(ids.map((id) => readChecklist(db, id))),
  );
  if (!standards || !checklists || producer === undefined) return <Loading />;
  const site = facility(params.site);
  const chosen = ids.flatMap((id) => standards.find((standard) => standard.id === id) ?? []);
  const subject = site
    ? { facility_id: site.id, name: site.name }
    : producer && { producer_id: producer.id, name: producer.name, code: producer.code };
  if (
    !subject ||
    chosen.length === 0 ||
    chosen.length < ids.length ||
    checklists.some(({ length }) => length === 0)
  )
    return <Start standards={standards} params={params} />;
  return (
    <Runner key={idOfSubject(subject) + params.standard} standards={chosen} {...{ subject, checklists }} />
  );
}
