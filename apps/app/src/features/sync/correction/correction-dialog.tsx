import type { Entry } from '@trace/device/storage/tables';
import type { Command } from '@trace/domain/engine/command';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { correctionDraft } from '~/forms/correction';
import { FormDialog } from '~/forms/form-dialog';
import { useDraft } from '~/forms/use-draft';
import { useForm } from '~/forms/use-form';
import { sayProblemWithField, t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { commandLabel } from '../labels';
import { fieldsOf } from './command-fields';
import { Controls } from './controls';
import { fixesOf, readOpening } from './fixes';

interface Props {
  entry: Entry;
  command: Command;
  onClose: () => void;
}

function Corrector({ entry, command, opening, onClose }: Props & { opening: Entry['data'] }): ReactNode {
  const device = useDevice();
  // The fields and their first values are fixed when the dialog opens, since a sync may change the record
  // meanwhile.
  const [{ fields, opened }] = useState(() => ({ fields: fieldsOf(command), opened: opening }));
  const form = useForm({
    schema: z.looseObject({}),
    defaults: opened,
    async save(values) {
      await device.correct(entry.id, fixesOf(fields, values, opened, entry.data));
      await draft.forget();
      onClose();
    },
  });
  const draft = useDraft(form, { name: correctionDraft(entry) });
  const problem = entry.code && { code: entry.code, details: entry.details ?? {} };
  const blamed = entry.details?.field;
  const pointOut = useEffectEvent(() => problem && form.shown.has(blamed ?? '') && form.blame([problem]));
  useEffect(() => void pointOut(), []);
  return (
    <FormDialog
      form={{ ...form, draft }}
      title={commandLabel(entry.type)}
      save={t('Send again')}
      onClose={onClose}
    >
      {problem && <Notice tone="warn">{sayProblemWithField(problem)}</Notice>}
      <Text color="muted">
        {t('Printed labels stay valid, and the changes held behind this one follow it.')}
      </Text>
      <Controls form={form} type={entry.type} fields={fields} blamed={blamed} />
    </FormDialog>
  );
}

/** Every field of a refused change, each with its own control. It is sent again with the same record ids. */
export function CorrectionDialog(props: Props): ReactNode {
  const { entry, command } = props;
  const opening = useLocal(['refused change', entry.id], (db) => readOpening(db, command, entry.data));
  return opening && <Corrector {...props} opening={opening} />;
}
