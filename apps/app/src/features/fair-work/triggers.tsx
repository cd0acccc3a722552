import { caseTriggers, type CaseTrigger } from '@trace/domain/fair-work/records';
import { caseTriggerCommands } from '@trace/domain/fair-work/triggers';
import { useState, type ReactNode } from 'react';
import { useFormHeads } from '~/features/surveys/queries';
import { QuestionFields } from '~/features/surveys/question-fields';
import { ChoiceField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { CASE_KIND_LABELS } from './labels';
import { useCaseTriggers } from './queries';

function TriggerEditor(props: EditorProps<CaseTrigger>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={caseTriggers}
      commands={caseTriggerCommands}
      words={{
        add: t('An answer that opens a case'),
        edit: t('An answer that opens a case'),
        save: t('Save'),
        name: props.stored?.question,
      }}
      fields={(form) => (
        <>
          <QuestionFields form={form} withAnswer />
          <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(CASE_KIND_LABELS)} />
          <Text variant="small">
            {t(
              'The answer stays in its form, where its privacy class says who reads it. Ask for details in the case.',
            )}
          </Text>
        </>
      )}
    />
  );
}

export function CaseTriggers(): ReactNode {
  const [open, setOpen] = useState<{ stored?: CaseTrigger }>();
  const listing = useCaseTriggers();
  const heads = useFormHeads();
  return (
    <>
      <RowsCard
        title={t('Answers that open a case')}
        action={{ label: t('Add'), onPress: () => setOpen({}) }}
        listing={listing}
        archived={useArchivedLink(caseTriggers)}
        item={(stored) => ({
          title: t(CASE_KIND_LABELS[stored.kind]),
          detail: dotted(
            heads?.find(({ family_id }) => family_id === stored.family_id)?.name,
            `${stored.question} = ${stored.answer}`,
          ),
          opens: true,
          onPress: () => setOpen({ stored }),
        })}
        empty={t('Choose a question of a form, and the answer that the case workers should hear of.')}
      />
      {open && <TriggerEditor {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
