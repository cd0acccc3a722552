import { isValidOn } from '@trace/domain/documents/validity';
import { answerDiligence, signatureInput } from '@trace/domain/due-diligence/assessments';
import {
  CRITERIA,
  CRITERION_LABELS,
  LEGALITY_LABELS,
  RISK_LEVEL_LABELS,
  suggestedRisks,
  type Criterion,
  type LegalityArea,
} from '@trace/domain/due-diligence/criteria';
import { countGaps, judgementsWith } from '@trace/domain/due-diligence/gaps';
import { CONCLUSION_LABELS } from '@trace/domain/due-diligence/records';
import type { DiligenceReport } from '@trace/domain/due-diligence/reports';
import { input } from '@trace/domain/engine/input';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { remember, useWorkplace } from '~/data/workplace';
import { DocumentDialog } from '~/features/documents/document-dialog';
import { describeDocument, sayDocument } from '~/features/documents/words';
import { DayField } from '~/forms/day-field';
import { ChoiceField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ChecksField } from '~/forms/list-fields';
import { useCommandForm } from '~/forms/use-command-form';
import { useForm } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { optionsOf } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { findingsIn } from './words';

interface Props {
  lotId: string;
  report: DiligenceReport;
  onClose: () => void;
}

export function EvidenceDialog({ lotId, report, area, onClose }: Props & { area: LegalityArea }): ReactNode {
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  const valid = report.documents.filter((document) => isValidOn(document, today));
  const { document_ids = [], note } = report.answers.legality[area] ?? {};
  const at = `legality.${area}`;
  const form = useCommandForm({
    command: answerDiligence,
    draft: { name: `evidence ${lotId} ${area}` },
    defaults: {
      lot_id: lotId,
      legality: {
        [area]: { document_ids: document_ids.filter((id) => valid.some((each) => each.id === id)), note },
      },
    },
    onSaved: onClose,
  });
  const cite = (id: string): void =>
    form.state.setValue(
      `${at}.document_ids`,
      [...(form.state.getValues(`${at}.document_ids`) as string[]), id],
      { shouldDirty: true },
    );
  return (
    <FormDialog form={form} title={t(LEGALITY_LABELS[area])} save={t('Save')} onClose={onClose}>
      <ChecksField
        form={form}
        name={`${at}.document_ids`}
        label={t('Documents that show it')}
        hint={
          valid.length === 0
            ? t('No valid document came with these goods. Add one, or ask the supplier.')
            : undefined
        }
        options={valid.map((document) => ({
          value: document.id,
          label: sayDocument(document),
          detail: dotted(document.owner, describeDocument(document)),
        }))}
      />
      <Row>
        <Button label={t('Add document')} icon={Plus} onPress={() => setAdding(true)} />
      </Row>
      <TextField
        form={form}
        name={`${at}.note`}
        label={t('Note')}
        hint={t('Without a document: what else shows it, or why it does not apply.')}
        multiline
        optional
      />
      {isAdding && (
        <DocumentDialog owner={{ lot_id: lotId }} onSaved={cite} onClose={() => setAdding(false)} />
      )}
    </FormDialog>
  );
}

export function JudgementDialog({
  lotId,
  report: { answers, facts },
  criterion,
  onClose,
}: Props & { criterion: Criterion }): ReactNode {
  const at = `judgements.${criterion}`;
  const form = useCommandForm({
    command: answerDiligence,
    draft: { name: `judgement ${lotId} ${criterion}` },
    defaults: { lot_id: lotId, judgements: { [criterion]: judgementsWith(answers, facts)[criterion] ?? {} } },
    onSaved: onClose,
  });
  const finding = findingsIn(facts)[criterion];
  const isConcern = form.state.watch(`${at}.risk`) === 'concern';
  const isSetAside = !isConcern && suggestedRisks(facts)[criterion] === 'concern';
  return (
    <FormDialog form={form} title={t(CRITERION_LABELS[criterion])} save={t('Save')} onClose={onClose}>
      {finding && (
        <Notice tone="neutral" title={t('From the records')}>
          {finding}
        </Notice>
      )}
      <ChoiceField form={form} name={`${at}.risk`} label={t('Risk')} options={optionsOf(RISK_LEVEL_LABELS)} />
      <TextField
        form={form}
        name={`${at}.note`}
        label={t('Grounds')}
        hint={isSetAside ? t('The records raise a concern. Say why it does not hold.') : undefined}
        multiline
        optional={!isSetAside}
      />
      {isConcern && (
        <>
          <TextField
            form={form}
            name={`${at}.measure`}
            label={t('Mitigation')}
            hint={t('Such as more documents, an audit or a survey. The annual report quotes it.')}
            multiline
            optional
          />
          <DayField form={form} name={`${at}.done_on`} label={t('Done on')} optional />
        </>
      )}
    </FormDialog>
  );
}

/** One piece of research often answers several criteria. Those on which the records raise a concern are answered one by one. */
export const plainCriteriaOf = ({ gaps, facts }: DiligenceReport): Criterion[] =>
  gaps.unjudged.filter((criterion) => suggestedRisks(facts)[criterion] !== 'concern');

export function RestDialog({ lotId, report, onClose }: Props): ReactNode {
  const device = useDevice();
  const left = plainCriteriaOf(report);
  const form = useForm({
    schema: z.object({ criteria: z.array(z.enum(CRITERIA)).min(1), note: input.note }),
    defaults: { criteria: left },
    async save({ criteria, note }) {
      const judgements = Object.fromEntries(
        criteria.map((criterion) => [criterion, { risk: 'negligible' as const, note }]),
      );
      await device.run(answerDiligence, { lot_id: lotId, judgements });
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('The rest is negligible')} save={t('Save')} onClose={onClose}>
      <ChecksField
        form={form}
        name="criteria"
        label={t('Criteria')}
        options={left.map((value) => ({ value, label: t(CRITERION_LABELS[value]) }))}
      />
      <TextField form={form} name="note" label={t('Grounds')} multiline />
    </FormDialog>
  );
}

export function SignDialog({ lotId, report, onClose }: Props): ReactNode {
  const device = useDevice();
  const { user, remembered } = useWorkplace();
  const isComplete = countGaps(report.gaps) === 0;
  const form = useForm({
    schema: signatureInput,
    defaults: {
      signer_name: user.name,
      signer_function: remembered.signer_function,
      conclusion: isComplete ? 'negligible' : undefined,
    },
    // The digest says which report the signer saw. If the report has changed since, the server refuses, and
    // the screen behind shows the new one.
    toData: (values) => ({ ...values, seen: report.digest }),
    async save(signature) {
      await device.api.post(`/api/lots/${lotId}/due-diligence/signature`, signature);
      await remember(device, { signer_function: signature.signer_function });
      await device.sync();
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('Sign the conclusion')} save={t('Sign')} onClose={onClose}>
      {!isComplete && (
        <Notice tone="warn">
          {t('Until all three steps are complete, the risk cannot be called negligible.')}
        </Notice>
      )}
      <ChoiceField
        form={form}
        name="conclusion"
        label={t('Conclusion')}
        options={optionsOf(CONCLUSION_LABELS).map((option) => ({
          ...option,
          disabled: option.value === 'negligible' && !isComplete,
        }))}
      />
      <TextField form={form} name="signer_name" label={t('Your name')} />
      <TextField form={form} name="signer_function" label={t('Job title')} />
      <Text variant="small">
        {t('It is kept as signed. It lapses after a year, or when its facts change.')}
      </Text>
    </FormDialog>
  );
}
