import type { RequestTopic, SupplierRequest } from '@trace/domain/suppliers/records';
import { answerRequest, askSupplier, reviewRequest } from '@trace/domain/suppliers/requests';
import { router } from 'expo-router';
import { sql, type RawBuilder } from 'kysely';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { isOfSupplier, useSupplier } from '~/data/suppliers';
import { useWorkplace } from '~/data/workplace';
import { DayField } from '~/forms/day-field';
import { PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { NoteDialog } from '~/forms/note-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import type { Action } from '~/ui/button';
import { optionsOf } from '~/ui/choice';
import { toast, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge, Notice, type StatusLook } from '~/ui/status';
import { Text } from '~/ui/text';
import { useRequests } from './queries';

export const TOPIC_LABELS: Record<RequestTopic, string> = {
  plots: msg('Plots that are missing'),
  disclosure: msg('Disclosure of plot boundaries'),
  legality: msg('Evidence of legality'),
  certificate: msg('A valid certificate'),
  statement: msg('The numbers of a due diligence statement'),
  other: msg('Something else'),
};

export const REQUEST_LOOKS: Record<SupplierRequest['state'], StatusLook> = {
  asked: { label: msg('Asked'), tone: 'warn', icon: Clock },
  answered: { label: msg('Answered'), tone: 'info', icon: MessageCircle },
  closed: { label: msg('Closed'), tone: 'neutral', icon: CircleCheck },
};

/** Where a supplier on this server does what is asked. */
const WAYS: Partial<Record<RequestTopic, { label: string; href: string }>> = {
  plots: { label: msg('Plot quality'), href: '/plots/quality' },
  disclosure: { label: msg('Shipments'), href: '/shipments?direction=out' },
  legality: { label: msg('Documents'), href: '/documents' },
  certificate: { label: msg('Documents'), href: '/documents' },
  statement: { label: msg('EUDR'), href: '/eudr' },
};

export const sayDue = (due: string | null): string | null => due && t('Due {{day}}', { day: formatDay(due) });

export function AskDialog({
  supplierId,
  topic,
  onClose,
}: {
  supplierId: string;
  topic?: RequestTopic;
  onClose: () => void;
}): ReactNode {
  const supplier = useSupplier(supplierId);
  const form = useCommandForm({
    command: askSupplier,
    defaults: { id: useNewId(), supplier_id: supplierId, topic },
    onSaved: () => (onClose(), toast(t('The request is saved.'))),
  });
  return (
    <FormDialog
      form={form}
      title={t('Ask {{name}}', { name: supplier?.name ?? '' })}
      save={t('Ask')}
      onClose={onClose}
    >
      <Text color="muted">
        {supplier?.partner_org_id
          ? t('They see it in their inbox.')
          : t('They see it when they open their link. Send them one if they have none.')}
      </Text>
      <PickerField form={form} name="topic" label={t('What is needed')} options={optionsOf(TOPIC_LABELS)} />
      <TextField
        form={form}
        name="text"
        label={t('Note')}
        multiline
        optional={form.state.watch('topic') !== 'other'}
      />
      <DayField form={form} name="due" label={t('Due')} optional />
    </FormDialog>
  );
}

function ReviewDialog({ request, onClose }: { request: SupplierRequest; onClose: () => void }): ReactNode {
  const device = useDevice();
  const { id, topic, text, answer, state } = request;
  const form = useCommandForm({
    command: reviewRequest,
    defaults: { id, state: 'asked', text },
    onSaved: onClose,
  });
  const close = state !== 'closed' && {
    label: t('Close the request'),
    onPress: async () =>
      (await tryAction(() => device.run(reviewRequest, { id, state: 'closed' }))) && onClose(),
  };
  return (
    <FormDialog
      form={form}
      title={t(TOPIC_LABELS[topic])}
      save={t('Ask again')}
      actions={[close]}
      onClose={onClose}
    >
      {answer && <Notice title={t('Their answer')}>{answer}</Notice>}
      <TextField form={form} name="text" label={t('Note')} multiline optional />
    </FormDialog>
  );
}

function AnswerDialog({ request, onClose }: { request: SupplierRequest; onClose: () => void }): ReactNode {
  const { id, topic, text, due, answer, buyer_name } = request;
  const way = WAYS[topic];
  return (
    <NoteDialog
      command={answerRequest}
      data={{ id, answer }}
      name="answer"
      title={t(TOPIC_LABELS[topic])}
      label={t('Your answer')}
      save={t('Send')}
      onClose={onClose}
    >
      <Notice
        title={dotted(buyer_name, sayDue(due))}
        action={way && { label: t(way.label), onPress: () => (onClose(), router.push(way.href)) }}
      >
        {text ?? undefined}
      </Notice>
    </NoteDialog>
  );
}

interface Props {
  title: string;
  which: RawBuilder<boolean>;
  /** Without it, an empty list is not shown. */
  empty?: string;
  action?: Action | false;
}

function Requests({ title, which, empty, action }: Props): ReactNode {
  const [opened, open] = useState<SupplierRequest>();
  const listing = useRequests(title, which);
  const Opened = opened?.direction === 'in' ? AnswerDialog : ReviewDialog;
  return (
    <>
      {Boolean(listing.total || empty) && (
        <RowsCard
          {...{ title, action, listing }}
          item={(request) => ({
            title: t(TOPIC_LABELS[request.topic]),
            detail: dotted(request.supplier ?? request.buyer_name, sayDue(request.due)),
            trailing: <Badge {...REQUEST_LOOKS[request.state]} />,
            onPress: () => open(request),
          })}
          empty={empty ?? ''}
        />
      )}
      {opened && <Opened request={opened} onClose={() => open(undefined)} />}
    </>
  );
}

export function SupplierRequests({ supplierId }: { supplierId: string }): ReactNode {
  const { can } = useWorkplace();
  const [isAsking, setAsking] = useState(false);
  if (!can(askSupplier)) return null;
  return (
    <>
      <Requests
        title={t('Requests')}
        which={isOfSupplier(supplierId)}
        action={{ label: t('Ask'), icon: Plus, onPress: () => setAsking(true) }}
        empty={t('Ask here for plots, papers or whatever else is missing.')}
      />
      {isAsking && <AskDialog supplierId={supplierId} onClose={() => setAsking(false)} />}
    </>
  );
}

export function RequestsScreen(): ReactNode {
  return (
    <Screen kind="narrow" title={t('Requests')} back="/inbox">
      <Requests
        title={t('Your buyers ask')}
        which={sql`direction = 'in' and state <> 'closed'`}
        empty={t('No buyer is waiting for anything.')}
      />
      <Requests title={t('Suppliers have answered')} which={sql`direction = 'out' and state = 'answered'`} />
      <Requests title={t('Asked of suppliers')} which={sql`direction = 'out' and state = 'asked'`} />
    </Screen>
  );
}
