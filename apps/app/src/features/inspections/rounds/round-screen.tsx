import type { User } from '@trace/domain/base/organizations/records';
import type { Inspection } from '@trace/domain/inspections/records';
import { assignVisits } from '@trace/domain/inspections/rounds/commands';
import type { Round } from '@trace/domain/inspections/rounds/records';
import {
  FEWEST_COMPARED,
  habitsOf,
  odditiesOf,
  type Oddity,
  type Sheet,
} from '@trace/domain/inspections/rounds/standing-out';
import { msg } from '@trace/domain/values/text';
import { useLocalSearchParams } from 'expo-router';
import { sql } from 'kysely';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useHeldSince, useOlderIfMadeBefore } from '~/data/older';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { subjectHref } from '~/features/inspections/inspection-rows';
import { Entry } from '~/features/standards/entry';
import { formatMinutes, RISK_LABELS } from '~/features/standards/labels';
import { standardName, useStandards } from '~/features/standards/queries';
import { dotted, formatDay, formatNumber, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { namedOptions, optionsOf } from '~/ui/choice';
import { EarlierOf } from '~/ui/earlier';
import { dateCell } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { FilterChip } from '~/ui/filter-chip';
import { Found } from '~/ui/found';
import { Row, TwoColumns } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Badge, Meter } from '~/ui/status';
import { Text } from '~/ui/text';
import { PlanDialog, ReassignDialog } from './plan-dialogs';
import { lookOfVisit, readVisits, useInspectionsInRound, useRound, useUsers, type VisitRow } from './queries';
import { RoundDialog, sayDays } from './rounds-screen';

const ODDITY_LABELS: Record<Oddity, string> = {
  far_away: msg('Far away'),
  quick: msg('Much quicker'),
  slow: msg('Much slower'),
  lenient: msg('Rarely says no'),
  strict: msg('Often says no'),
  same_answers: msg('Same answers each time'),
};

type Made = Sheet & Pick<Inspection, 'inspector_id'>;

function InspectorEntry({
  user,
  visits,
  made,
  onReassign,
}: {
  user: User;
  visits: VisitRow[];
  made: Made[];
  onReassign?: () => void;
}): ReactNode {
  const today = useToday();
  const own = made.filter(({ inspector_id }) => inspector_id === user.id);
  const left = visits.filter(({ done_on }) => !done_on);
  const done = visits.length - left.length;
  const overdue = left.filter(({ due }) => due < today).length;
  const { minutes, no_share } = habitsOf(own);
  return (
    <Entry>
      <Row justify="space-between" wrap>
        <Text variant="strong">{user.name}</Text>
        <Text>{t('{{done}} of {{total}} done', { done, total: visits.length })}</Text>
      </Row>
      <Meter share={done / Math.max(1, visits.length)} />
      <Text variant="small">
        {dotted(
          overdue > 0 && t('{{count}} overdue', { count: overdue }),
          minutes !== null && t('Usually {{duration}}', { duration: formatMinutes(minutes) ?? '' }),
          no_share !== null && t('{{share}} answered no', { share: formatShare(no_share) }),
        )}
      </Text>
      <Row wrap>
        {odditiesOf(
          own,
          made.filter(({ inspector_id }) => inspector_id !== user.id),
        ).map((oddity) => (
          <Badge key={oddity} label={ODDITY_LABELS[oddity]} tone="warn" icon={TriangleAlert} />
        ))}
      </Row>
      {onReassign && left.length > 0 && (
        <Row>
          <Button label={t('Reassign the rest')} onPress={onReassign} />
        </Row>
      )}
    </Entry>
  );
}

function RoundPage({ round }: { round: Round }): ReactNode {
  const { can, hasAllSections } = useWorkplace();
  const standards = useStandards();
  const users = useUsers();
  const today = useToday();
  const params = useListParams('');
  const [open, setOpen] = useState<'plan' | 'edit' | { title: string; visits: VisitRow[] }>();
  const close = (): void => setOpen(undefined);
  const visits = useLocal(['visits of', round.id], (db) => readVisits(db, sql`round_id = ${round.id}`)) ?? [];
  const lastDay = visits.reduce(
    (last, { done_on }) => (done_on && done_on > last ? done_on : last),
    round.ends,
  );
  // Rejected inspections count too, since they are the likeliest to be odd.
  const made = useInspectionsInRound(round, lastDay) ?? [];
  const inspectors = users.filter(({ id }) =>
    [...visits, ...made].some(({ inspector_id }) => inspector_id === id),
  );
  const nameOf = ({ inspector_id }: VisitRow): string | undefined =>
    users.find(({ id }) => id === inspector_id)?.name;
  const { inspector, state } = params.values;
  const stateOf = ({ done_on, due }: VisitRow): string =>
    done_on ? 'done' : due < today ? 'overdue' : 'open';
  const listing = useListed(
    visits.filter(
      (visit) => (!inspector || visit.inspector_id === inspector) && (!state || stateOf(visit) === state),
    ),
    20,
  );
  const countOf = (wanted: string): number => visits.filter((visit) => stateOf(visit) === wanted).length;
  const states = { open: msg('To visit'), overdue: msg('Overdue'), done: msg('Done') };
  useOlderIfMadeBefore(round.id, round.starts);
  const isAged = round.starts < (useHeldSince() ?? '');
  const mayPlan = can(assignVisits) && !round.deleted_at;
  return (
    <Screen
      title={round.name}
      subtitle={dotted(...round.standard_ids.map((id) => standardName(standards, id)), sayDays(round))}
      back="/rounds"
      primary={mayPlan && { label: t('Plan visits'), icon: Plus, onPress: () => setOpen('plan') }}
      actions={[
        mayPlan && hasAllSections && { label: t('Edit'), icon: Pencil, onPress: () => setOpen('edit') },
      ]}
    >
      {isAged && <EarlierOf subject={round.id} />}
      {visits.length === 0 ? (
        <Empty
          icon={Route}
          title={t('No visits planned yet')}
          text={t('Choose whom to visit and who goes. The visits are shared out evenly.')}
        />
      ) : (
        <>
          <Card>
            <Facts
              facts={[
                [t('Planned visits'), formatNumber(visits.length)],
                ...Object.entries(states).map(
                  ([key, label]) => [t(label), formatNumber(countOf(key))] as const,
                ),
              ]}
            />
            <Meter share={countOf('done') / visits.length} />
          </Card>
          <TwoColumns>
            <>
              <Card list title={t('Inspectors')}>
                {inspectors.map((user) => {
                  const own = visits.filter(({ inspector_id }) => inspector_id === user.id);
                  const reassign = (): void =>
                    setOpen({ title: user.name, visits: own.filter(({ done_on }) => !done_on) });
                  return (
                    <InspectorEntry
                      key={user.id}
                      visits={own}
                      onReassign={mayPlan ? reassign : undefined}
                      {...{ user, made }}
                    />
                  );
                })}
              </Card>
              <Text variant="small">
                {t(
                  'An inspector is compared with the others once both sides have {{count}} inspections. A mark is a reason to ask, and proves nothing.',
                  { count: FEWEST_COMPARED },
                )}
              </Text>
            </>
            <>
              <Row wrap>
                <FilterChip
                  name="inspector"
                  label={t('Inspector')}
                  options={namedOptions(inspectors)}
                  params={params}
                />
                <FilterChip name="state" label={t('State')} options={optionsOf(states)} params={params} />
              </Row>
              <RowsCard
                title={t('Planned visits')}
                listing={listing}
                empty={t('Nothing matches')}
                exported={(visit) => ({
                  [t('Producer or site')]: sayProducer(visit.name),
                  [t('Code')]: visit.code,
                  [t('Village')]: visit.village,
                  [t('Inspector')]: nameOf(visit),
                  [t('Due')]: dateCell(visit.due),
                  [t('Done')]: dateCell(visit.done_on),
                })}
                item={(visit) => ({
                  title: sayProducer(visit.name),
                  detail: dotted(
                    visit.village,
                    nameOf(visit),
                    formatDay(visit.done_on ?? visit.due),
                    visit.risk && t(RISK_LABELS[visit.risk]),
                  ),
                  trailing: <Badge {...lookOfVisit(visit, today)} />,
                  ...(mayPlan && !visit.done_on
                    ? { onPress: () => setOpen({ title: visit.name, visits: [visit] }) }
                    : { href: subjectHref(visit) }),
                })}
              />
            </>
          </TwoColumns>
        </>
      )}
      {open === 'plan' && <PlanDialog round={round} onClose={close} />}
      {open === 'edit' && <RoundDialog stored={round} onClose={close} />}
      {typeof open === 'object' && <ReassignDialog {...open} onClose={close} />}
    </Screen>
  );
}

export function RoundScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const round = useRound(id);
  return (
    <Found record={round} subject={id} back="/rounds">
      {(found) => <RoundPage key={id} round={found} />}
    </Found>
  );
}
