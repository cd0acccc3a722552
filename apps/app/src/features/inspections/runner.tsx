import { submitInspection } from '@trace/domain/inspections/inspections';
import { idOfSubject, type Subject } from '@trace/domain/inspections/subjects';
import type { Requirement, Standard } from '@trace/domain/standards/records';
import { idFromName } from '@trace/domain/values/ids';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { titleOf } from '~/features/standards/queries';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { toast } from '~/ui/overlays';
import { answersOf, sheetOf } from './sheet';
import { SheetScreen } from './sheet-screen';
import { draftName, minutesOf, NOT_BEGUN, type Visit } from './visit';
import { VisitSummary } from './visit-summary';

interface Props {
  subject: Subject & { name: string; code?: string };
  standards: readonly Standard[];
  /** One for each standard. */
  checklists: readonly Requirement[][];
}

export function Runner({ subject, standards, checklists }: Props): ReactNode {
  const id = useNewId();
  const today = useToday();
  const sheet = useMemo(() => sheetOf(checklists), [checklists]);
  const form = useCommandForm({
    command: submitInspection,
    defaults: { visit: NOT_BEGUN },
    draft: { name: draftName(idOfSubject(subject), standards.map((standard) => standard.id).join()) },
    toData(values) {
      const visit = values.visit as Visit;
      const { date = today, begun_at, position, inspector_signature, subject_signature } = visit;
      return {
        id,
        ...(subject.facility_id
          ? { facility_id: subject.facility_id }
          : { producer_id: subject.producer_id }),
        standard_id: standards[0]?.id,
        also: standards
          .slice(1)
          .map((other) => ({ id: idFromName(`${id} ${other.id}`), standard_id: other.id })),
        date,
        begun_at,
        minutes: minutesOf(visit),
        lng: position?.[0],
        lat: position?.[1],
        inspector_signature,
        subject_signature,
        answers: answersOf(sheet, visit, date),
      };
    },
    onSaved: () => (toast(t('The inspection is in the review queue.')), router.replace(`/inspections/${id}`)),
  });
  return (
    <SheetScreen
      title={subject.name}
      subtitle={dotted(subject.code, ...standards.map(titleOf))}
      back="/inspections"
      submit={t('Submit for review')}
      summary={(visit, answers, onChange) => (
        <VisitSummary {...{ subject, standards, checklists, visit, answers, onChange }} />
      )}
      {...{ form, sheet }}
    />
  );
}
