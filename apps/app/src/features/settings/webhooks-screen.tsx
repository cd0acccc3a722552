import { webhookInput, type Attempt, type Delivery, type Webhook } from '@trace/domain/base/webhooks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ChecksField } from '~/forms/list-fields';
import { useForm } from '~/forms/use-form';
import { dotted, formatMoment } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Input } from '~/ui/input';
import { Item, NoItems } from '~/ui/item';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Empty, Online } from '~/ui/states';
import { Badge, Notice, type StatusLook } from '~/ui/status';

/** The API offers every other kind of record too. */
const SUBJECTS: Record<string, string> = {
  lots: msg('Lots'),
  shipments: msg('Shipments'),
  outside_shipments: msg('Shipments to outside buyers'),
  contracts: msg('Contracts'),
  recalls: msg('Recalls'),
  purchases: msg('Purchases'),
  payments: msg('Payments'),
  producers: msg('Producers'),
  plots: msg('Plots'),
  inspections: msg('Inspections'),
  exceptions: msg('Exceptions'),
};

const LOOKS: Record<Delivery['state'], StatusLook> = {
  waiting: { label: msg('Waiting'), tone: 'info', icon: Hourglass },
  delivered: { label: msg('Delivered'), tone: 'good', icon: CircleCheck },
  failed: { label: msg('Given up'), tone: 'bad', icon: CircleX },
};

const saySubject = (name: string): string => (SUBJECTS[name] ? t(SUBJECTS[name]) : name);

function sayAttempt({ status, failure }: Attempt): string {
  if (status) return t('Answered {{status}}', { status: String(status) });
  return failure === 'address_refused' ? t('The address is not allowed') : t('No answer');
}

function sayDelivery({ created_at, attempts, state, due_at }: Delivery): string {
  const last = attempts.at(-1);
  return dotted(
    formatMoment(created_at),
    attempts.length > 1 && plural(attempts.length, '{{count}} attempt', '{{count}} attempts'),
    last && sayAttempt(last),
    last && state === 'waiting' && due_at && t('Next try {{moment}}', { moment: formatMoment(due_at) }),
  );
}

function NewWebhook({
  onMade,
  onClose,
}: {
  onMade: (secret: string) => void;
  onClose: () => void;
}): ReactNode {
  const { api } = useDevice();
  const form = useForm({
    schema: webhookInput,
    defaults: { records: [] },
    save: async (wanted) => onMade((await api.post<{ secret: string }>('/api/webhooks', wanted)).secret),
  });
  return (
    <FormDialog form={form} title={t('New webhook')} save={t('Create webhook')} onClose={onClose}>
      <TextField
        form={form}
        name="url"
        label={t('Address')}
        hint={t('It gets the ids of what changed, and nothing else.')}
        inputMode="url"
        autoCapitalize="none"
        autoFocus
      />
      <ChecksField
        form={form}
        name="records"
        label={t('Announce changes to')}
        options={optionsOf(SUBJECTS)}
      />
    </FormDialog>
  );
}

function DeliveryLog({
  webhook: { id, url, is_gone },
  onClose,
}: {
  webhook: Webhook;
  onClose: () => void;
}): ReactNode {
  const { api } = useDevice();
  const query = useOnline<{ items: Delivery[] }>(`/api/webhooks/${id}/deliveries?limit=50`);
  async function end(): Promise<void> {
    const question = {
      title: t('End this webhook?'),
      text: t('Nothing more is sent to it.'),
      yes: t('End webhook'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await api.send('DELETE', `/api/webhooks/${id}`);
    onClose();
  }
  const retry = {
    label: t('Send again now'),
    onPress: () => tryAction(() => api.post(`/api/webhooks/${id}/retry`).then(onClose)),
  };
  const isBehind =
    is_gone || query.data?.items.some(({ state, attempts }) => state !== 'delivered' && attempts.length > 0);
  return (
    <Dialog
      title={new URL(url).host}
      onClose={onClose}
      actions={[{ label: t('End webhook'), onPress: () => tryAction(end) }]}
      primary={isBehind ? retry : undefined}
    >
      {is_gone && <Notice tone="warn">{t('Its receiver asked for no more, so nothing is sent.')}</Notice>}
      <Online query={query}>
        {({ items }) => (
          <Card list>
            {items.length === 0 && <NoItems>{t('Nothing has been sent in the last 30 days.')}</NoItems>}
            {items.map((each) => (
              <Item
                key={each.id}
                title={each.type}
                detail={sayDelivery(each)}
                trailing={<Badge {...LOOKS[each.state]} />}
              />
            ))}
          </Card>
        )}
      </Online>
    </Dialog>
  );
}

export function WebhooksScreen(): ReactNode {
  const query = useOnline<{ items: Webhook[] }>('/api/webhooks');
  const [open, setOpen] = useState<Webhook | 'new'>();
  const [secret, setSecret] = useState<string>();
  const close = (): void => (setOpen(undefined), void query.refetch());
  return (
    <Screen
      kind="narrow"
      title={t('Webhooks')}
      back="/settings"
      primary={{ label: t('Add webhook'), icon: Plus, onPress: () => setOpen('new') }}
    >
      {secret && (
        <Card>
          <Input
            label={t('Its signing secret')}
            hint={t('Copy it now. It is not shown again.')}
            value={secret}
            selectTextOnFocus
          />
        </Card>
      )}
      <Online query={query}>
        {({ items }) => (
          <Card list>
            {items.length === 0 && (
              <Empty
                icon={WebhookIcon}
                title={t('No webhooks yet')}
                text={t('A webhook tells another program as soon as your records change.')}
              />
            )}
            {items.map((each) => (
              <Item
                key={each.id}
                icon={WebhookIcon}
                title={each.url}
                detail={dotted(...each.records.map(saySubject))}
                trailing={each.is_gone && <Badge {...LOOKS.failed} />}
                opens
                onPress={() => setOpen(each)}
              />
            ))}
          </Card>
        )}
      </Online>
      {open === 'new' && <NewWebhook onMade={(made) => (setSecret(made), close())} onClose={close} />}
      {open && open !== 'new' && <DeliveryLog webhook={open} onClose={close} />}
    </Screen>
  );
}
