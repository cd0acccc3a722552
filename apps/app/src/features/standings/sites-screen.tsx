import { requestAssessment } from '@trace/domain/audits/assessments';
import { dueIfBefore, submitInspection } from '@trace/domain/inspections/inspections';
import { currentStandings, hasLapsed } from '@trace/domain/standings/standings';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Factory from 'lucide-react-native/icons/factory';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { LAPSED } from '~/features/standards/labels';
import { standardName, useStandards } from '~/features/standards/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Badge } from '~/ui/status';
import { useSites } from './queries';

export function SitesScreen(): ReactNode {
  const { can, hasFarms, liveFacilities, hasAllSections, ownSections } = useWorkplace();
  const standards = useStandards();
  const today = useToday();
  const known = useSites();
  const sites = liveFacilities.filter(
    ({ section_id }) => hasAllSections || !section_id || ownSections.some(({ id }) => id === section_id),
  );
  return (
    <Screen
      title={t('Sites')}
      subtitle={t('Where goods are collected, stored, processed or sold')}
      back={hasFarms ? '/inspections' : undefined}
      primary={
        can(submitInspection) &&
        sites.length > 0 && {
          label: t('Inspect a site'),
          icon: ClipboardCheck,
          href: '/inspections/new?site=any',
        }
      }
      actions={[
        !hasFarms && { label: t('Inspections'), icon: ClipboardCheck, href: '/inspections' },
        can(requestAssessment) && { label: t('Self-assessments'), icon: ClipboardPen, href: '/assessments' },
      ]}
    >
      {sites.length === 0 ? (
        <Empty
          icon={Factory}
          title={t('No sites yet')}
          text={t('An admin adds them under Settings, as facilities.')}
        />
      ) : (
        <Card list>
          {sites.map(({ id, name, kind }) => {
            const current = currentStandings(
              known?.history.filter(({ facility_id }) => facility_id === id) ?? [],
            );
            const last = known?.visits.find(({ facility_id }) => facility_id === id)?.date;
            return (
              <Item
                key={id}
                icon={FACILITY_KIND_LOOKS[kind].icon}
                title={name}
                detail={dotted(
                  t(FACILITY_KIND_LOOKS[kind].label),
                  ...current.map(({ standard_id }) => standardName(standards, standard_id)),
                  last ? t('Inspected on {{day}}', { day: formatDay(last) }) : t('Never inspected'),
                  last !== undefined && last < dueIfBefore(today) && t('Inspection due'),
                )}
                trailing={
                  current.length > 0 &&
                  current.map((standing) => (
                    <Badge
                      key={standing.id}
                      {...(hasLapsed(standing, today) ? LAPSED : STATUS_LOOKS[standing.status])}
                    />
                  ))
                }
                href={`/sites/${id}`}
              />
            );
          })}
        </Card>
      )}
    </Screen>
  );
}
