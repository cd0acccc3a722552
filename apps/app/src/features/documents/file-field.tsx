import type { RequestBody } from '@trace/device/link/server-api';
import { DOCUMENT_KIND_LABELS, MAX_DOCUMENT_BYTES } from '@trace/domain/documents/records';
import { refuse } from '@trace/domain/engine/refusals';
import { extensionOf } from '@trace/domain/values/photo-key';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { DayField } from '~/forms/day-field';
import { FocusTarget, PickerField, TextField, useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { sayError, t } from '~/i18n/t';
import { pickFile } from '~/platform/pick-file';
import { Button } from '~/ui/button';
import { optionsOf } from '~/ui/choice';
import { Labelled } from '~/ui/input';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';

export type Upload = (body: RequestBody) => Promise<{ file_key: string }>;

/** Sends the chosen file at once, and fills the form's `file_key`, and its `title` if that is empty. */
export function FileField({
  form,
  upload,
  children,
}: {
  form: Form;
  upload: Upload;
  children?: ReactNode;
}): ReactNode {
  const [{ value, onChange, error }, ref] = useField<string>(form, 'file_key');
  const [sent, setSent] = useState<{ key: string; name: string }>();
  const [failure, setFailure] = useState<string>();
  const [isSending, setSending] = useState(false);

  async function pick(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setFailure(undefined);
    setSending(true);
    try {
      if (file.size > MAX_DOCUMENT_BYTES)
        refuse('document_too_large', { maximum: MAX_DOCUMENT_BYTES / 2 ** 20 });
      const { file_key } = await upload({
        bytes: await file.read(),
        headers: { 'content-type': 'application/octet-stream' },
      });
      onChange(file_key);
      setSent({ key: file_key, name: file.name });
      if (!form.state.getValues('title'))
        form.state.setValue('title', file.name.replace(/\.\w+$/, '').slice(0, 200));
    } catch (cause) {
      setFailure(sayError(cause));
    } finally {
      setSending(false);
    }
  }

  return (
    <FocusTarget ref={ref}>
      <Labelled label={t('File')} hint={t('A PDF, JPEG or PNG of up to 20 MB.')} error={failure ?? error}>
        {value && (
          <Text variant="strong">{sent?.key === value ? sent.name : extensionOf(value).toUpperCase()}</Text>
        )}
        <Row wrap>
          <Button
            label={value ? t('Choose another file') : t('Choose a file')}
            icon={FileUp}
            busy={isSending}
            onPress={pick}
          />
          {children}
        </Row>
      </Labelled>
    </FocusTarget>
  );
}

export function PaperFields({ form }: { form: Form }): ReactNode {
  return (
    <>
      <PickerField form={form} name="kind" label={t('Kind')} options={optionsOf(DOCUMENT_KIND_LABELS)} />
      <TextField form={form} name="title" label={t('Title')} optional />
      <DayField form={form} name="valid_from" label={t('Valid from')} optional />
      <DayField form={form} name="valid_until" label={t('Valid until')} optional />
    </>
  );
}
