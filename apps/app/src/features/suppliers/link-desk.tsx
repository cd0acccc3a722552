import type { RequestBody } from '@trace/device/link/server-api';
import { paperInput } from '@trace/domain/documents/records';
import { supplierPlotsInput } from '@trace/domain/exchange/declaration';
import { compileForm } from '@trace/domain/forms/compile';
import { Filling } from '@trace/domain/forms/filling';
import { answersToSend } from '@trace/domain/forms/submissions';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import type { OpenedInvitation } from '@trace/domain/suppliers/invitations';
import { answerRequest } from '@trace/domain/suppliers/requests';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FileField, PaperFields } from '~/features/documents/file-field';
import { Chapters } from '~/features/surveys/filling/chapters';
import { mayDiscard, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useForm } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { useLanguage } from '~/i18n/language';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Dialog } from '~/ui/dialog';
import { Item, NoItems } from '~/ui/item';
import { confirm, tryAction } from '~/ui/overlays';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { REQUEST_LOOKS, sayDue, TOPIC_LABELS } from './requests';
import { SupplierPlotsField } from './supplier-plots-field';

type Desk = NonNullable<OpenedInvitation['desk']>;

/** Sends JSON, or a file's bytes, under the link. */
export type SendByLink = <Result>(path: string, body: RequestBody | object) => Promise<Result>;

interface Props {
  send: SendByLink;
  onClose: () => void;
}

function PlotsDialog({ send, onClose }: Props): ReactNode {
  const form = useForm({
    schema: z.object({ plots: supplierPlotsInput }),
    defaults: {},
    save: (plots) => send('plots', plots).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('Your plots')} save={t('Send')} onClose={onClose}>
      <Text color="muted">
        {t(
          'One map file with every plot that your goods come from: GeoJSON, KML, a shapefile or a spreadsheet. It replaces any that you sent before.',
        )}
      </Text>
      <SupplierPlotsField form={form} />
    </FormDialog>
  );
}

function PaperDialog({ send, onClose }: Props): ReactNode {
  const form = useForm({
    schema: paperInput,
    defaults: {},
    save: (paper) => send('documents', paper).then(onClose),
  });
  return (
    <FormDialog form={form} title={t('New document')} save={t('Send')} onClose={onClose}>
      <FileField form={form} upload={(body) => send('file', body)} />
      <PaperFields form={form} />
    </FormDialog>
  );
}

function ReplyDialog({
  request: { id, topic, text, answer },
  send,
  onClose,
}: Props & { request: Desk['requests'][number] }): ReactNode {
  const form = useForm({
    schema: answerRequest.schema,
    defaults: { id, answer },
    save: (reply) => send('replies', reply).then(onClose),
  });
  return (
    <FormDialog form={form} title={t(TOPIC_LABELS[topic])} save={t('Send')} onClose={onClose}>
      {text && <Notice>{text}</Notice>}
      <TextField form={form} name="answer" label={t('Your answer')} multiline autoFocus />
    </FormDialog>
  );
}

function AnswersDialog({
  form: { id, name, definition },
  send,
  onClose,
}: Props & { form: NonNullable<Desk['form']> }): ReactNode {
  const spoken = useLanguage();
  const [filling, setFilling] = useState(() => {
    const language = definition.languages?.find((each) => each.includes(`(${spoken})`));
    return new Filling(compileForm(definition), {}, { now: wallClock(new Date()), seed: id, language });
  });
  const [chapter, setChapter] = useState(0);
  const close = async (): Promise<unknown> =>
    (Object.keys(filling.answers).length === 0 || (await mayDiscard())) && onClose();
  const finish = async (): Promise<unknown> =>
    (await tryAction(() => send('answers', answersToSend(filling)), t('The answers are saved.'))) &&
    onClose();
  return (
    <Dialog tall title={name} onClose={() => void close()}>
      <Chapters
        {...{ filling, chapter }}
        onChange={setFilling}
        onChapter={setChapter}
        finish={{ label: t('Send'), icon: Check, onPress: finish }}
      />
    </Dialog>
  );
}

/** What a supplier without an account is asked for, and sends. */
export function LinkDesk({ desk, send }: { desk: Desk; send: SendByLink }): ReactNode {
  const [opened, open] = useState<'plots' | 'paper' | 'form' | Desk['requests'][number]>();
  const props = { send, onClose: () => open(undefined) };
  const { plot_count, documents: sent, requests, form } = desk;

  async function withdraw({ id, title }: Desk['documents'][number]): Promise<void> {
    if (
      await confirm({
        title: t('Take back {{name}}?', { name: title }),
        text: t('You can send it again.'),
        yes: t('Take back'),
      })
    )
      await tryAction(() => send('withdrawals', { id }));
  }

  return (
    <>
      {requests.length > 0 && (
        <Card list title={t('They ask for')}>
          {requests.map((request) => (
            <Item
              key={request.id}
              title={t(TOPIC_LABELS[request.topic])}
              detail={dotted(request.text, sayDue(request.due))}
              trailing={<Badge {...REQUEST_LOOKS[request.state]} />}
              onPress={() => open(request)}
            />
          ))}
        </Card>
      )}
      <Card
        list
        title={t('Plots')}
        action={{ label: t('Send plots'), icon: FileUp, onPress: () => open('plots') }}
      >
        {plot_count > 0 ? (
          <Item icon={LandPlot} title={plural(plot_count, '{{count}} plot', '{{count}} plots')} />
        ) : (
          <NoItems>{t('None yet')}</NoItems>
        )}
      </Card>
      <Card
        list
        title={t('Documents')}
        action={{ label: t('Add document'), icon: Plus, onPress: () => open('paper') }}
      >
        {sent.map((paper) => (
          <Item
            key={paper.id}
            icon={FileText}
            title={paper.title || t('Document')}
            trailing={<Button kind="quiet" label={t('Take back')} onPress={() => withdraw(paper)} />}
          />
        ))}
        {sent.length === 0 && <NoItems>{t('Such as certificates, licences and land titles.')}</NoItems>}
      </Card>
      {form && (
        <Card list title={t('Form')}>
          <Item
            icon={ClipboardList}
            title={form.name}
            detail={
              form.is_answered ? t('Answered. Filling it in again replaces your answers.') : t('Fill in')
            }
            opens
            onPress={() => open('form')}
          />
        </Card>
      )}
      {opened === 'plots' && <PlotsDialog {...props} />}
      {opened === 'paper' && <PaperDialog {...props} />}
      {opened === 'form' && form && <AnswersDialog form={form} {...props} />}
      {typeof opened === 'object' && <ReplyDialog request={opened} {...props} />}
    </>
  );
}
