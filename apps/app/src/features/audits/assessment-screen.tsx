import { answerAssessment, asSelfAssessed, reviewAssessment } from '@trace/domain/audits/assessments';
import type { Assessment } from '@trace/domain/audits/records';
import { own } from '@trace/domain/forms/definition';
import { tally } from '@trace/domain/inspections/answers';
import { questionKey } from '@trace/domain/standards/logic';
import type { Requirement } from '@trace/domain/standards/records';
import { msg } from '@trace/domain/values/text';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { InspectionAnswers } from '~/features/inspections/inspection-report';
import { answersOf, sheetOf } from '~/features/inspections/sheet';
import { SheetScreen } from '~/features/inspections/sheet-screen';
import type { Visit } from '~/features/inspections/visit';
import { Checklist } from '~/features/standards/checklist';
import { ASSESSMENT_LOOKS, formatScore, sayCriticalFailures } from '~/features/standards/labels';
import { titleOf, useChecklist, useStandards } from '~/features/standards/queries';
import { PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Card } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { toast } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { useAssessment } from './queries';

interface Props {
  assessment: Assessment;
  checklist: readonly Requirement[];
  subtitle: string;
}

/** The answers that were sent last, as the runner keeps them. */
function visitFrom({ answers }: Assessment, checklist: readonly Requirement[]): Visit {
  const given = Object.fromEntries(answers.flatMap(({ values }) => Object.entries(values ?? {})));
  return {
    replies: Object.fromEntries(
      answers.map(({ requirement_id, value, comment }) => [requirement_id, { value, comment }]),
    ),
    values: Object.fromEntries(
      checklist
        .flatMap(({ questions }) => questions)
        .map((question) => [questionKey(question), own(given, question.name) ?? '']),
    ),
  };
}

function Answering({ assessment, checklist, subtitle, onSent }: Props & { onSent: () => void }): ReactNode {
  const { liveFacilities } = useWorkplace();
  const today = useToday();
  const { id, site_id } = assessment;
  const sheet = useMemo(() => sheetOf([asSelfAssessed(checklist)]), [checklist]);
  const form = useCommandForm({
    command: answerAssessment,
    defaults: { site_id, visit: visitFrom(assessment, checklist) },
    draft: { name: `assessment ${id}` },
    toData: (values) => ({
      id,
      site_id: values.site_id as string | null,
      answers: answersOf(sheet, values.visit as Visit, today).map(
        ({ requirement_id, value, comment, values: given }) => ({
          requirement_id,
          value,
          comment,
          values: given,
        }),
      ),
    }),
    onSaved: () => (toast(t('Your answers go to the buyer.')), onSent()),
  });
  return (
    <SheetScreen
      isSelfAssessment
      title={assessment.buyer_name}
      back="/assessments"
      submit={t('Send to the buyer')}
      summary={(_, answers) => (
        <Card>
          <Facts facts={[[t('Score'), formatScore(tally(checklist, answers).score)]]} />
          <PickerField
            form={form}
            name="site_id"
            label={t('Site')}
            optional
            options={namedOptions(liveFacilities)}
            hint={t('Leave it empty if the answers are true of all your sites.')}
          />
        </Card>
      )}
      {...{ form, sheet, subtitle }}
    />
  );
}

const REVIEWS = {
  accepted: msg('Accept'),
  returned: msg('Send back'),
  withdrawn: msg('Withdraw the request'),
};

function AssessmentPage(props: Props): ReactNode {
  const { assessment, checklist, subtitle } = props;
  const { id, state, answers, answered_on, critical_failures, note } = assessment;
  const { org } = useWorkplace();
  const [isAnswering, setAnswering] = useState(false);
  const [review, setReview] = useState<keyof typeof REVIEWS>();
  const isBuyer = assessment.buyer_org_id === org.id;
  if (isAnswering) return <Answering {...props} onSent={() => setAnswering(false)} />;
  const deciding = (verdict: keyof typeof REVIEWS): Action | false =>
    isBuyer &&
    state !== verdict &&
    (verdict === 'withdrawn' || answered_on !== null) && {
      label: t(REVIEWS[verdict]),
      onPress: () => setReview(verdict),
    };
  const answering = !isBuyer &&
    state !== 'accepted' &&
    state !== 'withdrawn' && {
      label: answered_on ? t('Change the answers') : t('Answer'),
      onPress: () => setAnswering(true),
    };
  return (
    <Screen
      title={isBuyer ? assessment.supplier_name : assessment.buyer_name}
      subtitle={subtitle}
      back="/assessments"
      primary={answering || deciding('accepted')}
      actions={[deciding('returned'), deciding('withdrawn')]}
    >
      <Card>
        <Facts
          facts={[
            [t('State'), <Badge key="state" {...ASSESSMENT_LOOKS[state]} />],
            [t('Due'), formatDay(assessment.due)],
            [t('Answered on'), answered_on && formatDay(answered_on)],
            [t('Site'), answered_on && (assessment.site_name ?? t('All sites'))],
            [t('Score'), answered_on && formatScore(assessment.score)],
          ]}
        />
        {note ? <Text>{note}</Text> : null}
      </Card>
      {critical_failures > 0 && <Notice tone="bad">{sayCriticalFailures(critical_failures)}</Notice>}
      {answered_on ? (
        <InspectionAnswers inspection={{ answers, answer_count: checklist.length }} checklist={checklist} />
      ) : (
        <Checklist isPlain name={subtitle} checklist={checklist} />
      )}
      {review && <ReviewDialog id={id} state={review} onClose={() => setReview(undefined)} />}
    </Screen>
  );
}

function ReviewDialog({
  id,
  state,
  onClose,
}: {
  id: string;
  state: keyof typeof REVIEWS;
  onClose: () => void;
}): ReactNode {
  const form = useCommandForm({
    command: reviewAssessment,
    defaults: { id, state },
    draft: { name: `assessment ${id} ${state}` },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t(REVIEWS[state])} save={t(REVIEWS[state])} onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label={t('Note')}
        optional
        multiline
        hint={t('The supplier reads this.')}
      />
    </FormDialog>
  );
}

export function AssessmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const assessment = useAssessment(id);
  const checklist = useChecklist(assessment?.standard_id) ?? [];
  const standard = useStandards()?.find((each) => each.id === assessment?.standard_id);
  return (
    <Found record={assessment} subject={id} back="/assessments">
      {(found) => (
        <AssessmentPage
          key={id}
          assessment={found}
          checklist={checklist}
          subtitle={dotted(t('Self-assessment'), standard && titleOf(standard))}
        />
      )}
    </Found>
  );
}
