import type { Producer } from '@trace/domain/farms/producers/records';
import { submitInspection } from '@trace/domain/inspections/inspections';
import type { AnswerValue } from '@trace/domain/inspections/records';
import type { Requirement, Standard } from '@trace/domain/standards/records';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { ANSWER_LOOKS } from '~/features/standards/labels';
import { titleOf } from '~/features/standards/queries';
import { FormFailure, saveAction, useField } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Button } from '~/ui/button';
import { useJustNow } from '~/ui/double-tap';
import { Column, Row } from '~/ui/layout';
import { confirm, toast } from '~/ui/overlays';
import { OptionsDialog } from '~/ui/picker';
import { goBack, Screen } from '~/ui/screen';
import { Badge, Meter } from '~/ui/status';
import { Text } from '~/ui/text';
import { Question, type Reply } from './question';
import { answersOf, draftName, NOT_BEGUN, usePosition, type Visit } from './visit';
import { VisitSummary } from './visit-summary';

interface Props {
  producer: Producer;
  standard: Standard;
  checklist: readonly Requirement[];
}

export function Runner({ producer, standard, checklist }: Props): ReactNode {
  const [id, today, [isListing, setListing]] = [useNewId(), useToday(), useState(false)];
  const form = useCommandForm({
    command: submitInspection,
    defaults: { visit: NOT_BEGUN },
    draft: { name: draftName(producer.id, standard.id) },
    toData(values) {
      const { date, begun_at, position } = values.visit as Visit;
      const answers = answersOf(checklist, values.visit as Visit);
      return {
        id,
        producer_id: producer.id,
        standard_id: standard.id,
        date,
        begun_at,
        lng: position?.[0],
        lat: position?.[1],
        answers,
      };
    },
    onSaved: () => (toast(t('The inspection is in the review queue.')), router.replace(`/inspections/${id}`)),
  });
  const [field] = useField<Visit>(form, 'visit');
  const visit = field.value ?? NOT_BEGUN;
  // The next requirement comes to lie under the thumb, so the answer just tapped rests for a moment.
  const [justTapped, setTapped] = useJustNow<AnswerValue>();
  const position = usePosition(!visit.position);
  const answers = answersOf(checklist, visit);
  const requirement = checklist[visit.place];
  const firstOpen = checklist.findIndex((other) => !visit.replies[other.id]?.value);

  // From the form, not from this render: a photo arrives well after its tap.
  const current = (): Visit => form.state.getValues('visit') as Visit;
  const goTo = (place: number): void => field.onChange({ ...current(), place });
  function note(requirementId: string, change: Reply): void {
    const { replies, date = today, begun_at = new Date().toISOString(), ...rest } = current();
    const isSameDay = date === today;
    field.onChange({
      ...rest,
      date,
      begun_at,
      position: rest.position ?? (isSameDay ? position : undefined),
      replies: { ...replies, [requirementId]: { ...replies[requirementId], ...change } },
    });
  }
  function answer(requirementId: string, value: AnswerValue): void {
    note(requirementId, { value });
    // A "no" stays in view, since it usually wants a comment.
    if (value === 'no') return;
    setTapped(value);
    goTo(visit.place + 1);
  }
  async function discard(): Promise<void> {
    if (
      !(await confirm({
        title: t('Discard this inspection?'),
        text: t('Its answers are lost.'),
        yes: t('Discard'),
        destructive: true,
      }))
    )
      return;
    form.draft?.discard();
    goBack('/inspections');
  }

  const finish =
    firstOpen < 0
      ? saveAction(form, t('Submit for review'))
      : { label: t('Go to the first unanswered'), onPress: () => goTo(firstOpen) };
  return (
    <Screen
      kind="form"
      title={producer.name}
      subtitle={dotted(producer.code, titleOf(standard))}
      back="/inspections"
      primary={
        requirement
          ? {
              label: visit.replies[requirement.id]?.value ? t('Next') : t('Skip for now'),
              onPress: () => goTo(visit.place + 1),
            }
          : finish
      }
      actions={[
        answers.length > 0 && {
          label: t('Discard inspection'),
          icon: Trash,
          destructive: true,
          onPress: discard,
        },
      ]}
    >
      <Column gap={4}>
        <Meter share={answers.length / checklist.length} />
        <Row justify="space-between" gap={0} wrap>
          <Button
            kind="quiet"
            label={t('Previous')}
            icon={ArrowLeft}
            disabled={visit.place === 0}
            onPress={() => goTo(visit.place - 1)}
          />
          <Button
            kind="quiet"
            label={t('{{count}} of {{total}} answered', { count: answers.length, total: checklist.length })}
            icon={List}
            onPress={() => setListing(true)}
          />
        </Row>
      </Column>
      {requirement ? (
        <Question
          key={requirement.id}
          requirement={requirement}
          resting={justTapped}
          reply={visit.replies[requirement.id] ?? {}}
          onAnswer={(value) => answer(requirement.id, value)}
          onNote={(change) => note(requirement.id, change)}
        />
      ) : (
        <VisitSummary checklist={checklist} visit={visit} onOpen={goTo} />
      )}
      <FormFailure form={form} />
      <Text variant="small">{t('Each answer is kept on this device. You can leave, and go on later.')}</Text>
      {isListing && (
        <OptionsDialog
          title={t('Requirements')}
          value={String(visit.place)}
          options={checklist.map((other, place) => {
            const value = visit.replies[other.id]?.value;
            return {
              value: String(place),
              label: other.code,
              detail: other.text,
              trailing: value && <Badge {...ANSWER_LOOKS[value]} />,
            };
          })}
          onPick={(place) => goTo(Number(place))}
          onClose={() => setListing(false)}
        />
      )}
    </Screen>
  );
}
