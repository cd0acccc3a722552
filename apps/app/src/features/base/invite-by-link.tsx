import {
  createInvitation,
  fitsLink,
  invitationInput,
  isOpenOn,
  revokeInvitation,
} from '@trace/domain/suppliers/invitations';
import { invitations, type Invitation, type Invitee, type Supplier } from '@trace/domain/suppliers/records';
import { daysAfter } from '@trace/domain/values/calendar';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { DayField } from '~/forms/day-field';
import { ChoiceField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useForm } from '~/forms/use-form';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Button } from '~/ui/button';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Input } from '~/ui/input';
import { Column } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { PAPER } from '~/ui/theme';
import { useFormsForLinks, useInvitations } from './queries';

export const INVITEE_LABELS: Record<Invitee, string> = {
  supplier: msg('Supplier'),
  buyer: msg('Buyer'),
  auditor: msg('Auditing body'),
  standard_body: msg('Standard setter'),
};

const USUAL_DAYS = 30;

interface Props {
  /** Those who may be invited from here. */
  invitees: readonly Invitee[];
  supplier?: Pick<Supplier, 'id' | 'name'>;
  onClose: () => void;
}

export function InviteByLinkDialog({ invitees, supplier, onClose }: Props): ReactNode {
  const device = useDevice();
  const [url, setUrl] = useState<string>();
  const offered = useFormsForLinks()?.filter(fitsLink);
  const form = useForm({
    schema: invitationInput,
    defaults: {
      id: useNewId(),
      invitee: invitees[0],
      name: supplier?.name,
      supplier_id: supplier?.id,
      expires: daysAfter(useToday(), USUAL_DAYS),
    },
    async save(invitation) {
      // The server must have heard of a supplier that was just added.
      await device.sync();
      setUrl((await device.api.post<{ url: string }>('/api/invitations', invitation)).url);
      void tryAction(() => device.sync());
    },
  });
  const isSupplier = form.state.watch('invitee') === 'supplier';

  if (url)
    return (
      <Dialog
        title={t('Send them this link')}
        onClose={onClose}
        primary={{ label: t('Done'), onPress: onClose }}
      >
        <Input
          label={t('Link')}
          hint={t('Copy it now. It is not shown again.')}
          value={url}
          selectTextOnFocus
          autoFocus
        />
        <Column align="center" role="img" aria-label={t('The link as a QR')}>
          <QRCode value={url} size={180} quietZone={12} color={PAPER.ink} backgroundColor={PAPER.ground} />
        </Column>
        <Text variant="small">{t('Whoever has it can use it until it ends or you revoke it.')}</Text>
      </Dialog>
    );
  return (
    <FormDialog form={form} title={t('Invite by link')} save={t('Make the link')} onClose={onClose}>
      <Text color="muted">
        {isSupplier
          ? t(
              'With the link, a supplier starts its own organization as your partner, or just sends plots and papers without an account.',
            )
          : t('With the link, they start their own organization on this server.')}
      </Text>
      {invitees.length > 1 && (
        <ChoiceField
          form={form}
          name="invitee"
          label={t('Kind')}
          options={optionsOf(INVITEE_LABELS).filter(({ value }) => invitees.includes(value))}
        />
      )}
      {!supplier && <TextField form={form} name="name" label={t('Their name')} autoFocus />}
      {isSupplier && Boolean(offered?.length) && (
        <PickerField
          form={form}
          name="form_id"
          label={t('A form for them to fill in')}
          options={namedOptions(offered ?? [])}
          optional
        />
      )}
      <DayField form={form} name="expires" label={t('Last day')} />
    </FormDialog>
  );
}

/** The links that were made, of some kinds or for one supplier. */
export function Invitations({ invitees, supplier }: Omit<Props, 'onClose'>): ReactNode {
  const device = useDevice();
  const { can, reads } = useWorkplace();
  const today = useToday();
  const [isInviting, setInviting] = useState(false);
  const made = useInvitations(invitees, supplier);
  if (!reads(invitations)) return null;

  async function revoke({ id, name }: Invitation): Promise<void> {
    const question = {
      title: t('Revoke the link for {{name}}?', { name }),
      text: t('It stops working for good. What was sent through it stays.'),
      yes: t('Revoke'),
    };
    if (await confirm({ ...question, destructive: true }))
      await tryAction(() => device.run(revokeInvitation, { id }));
  }

  function sayState({ joined_name, joined_code, deleted_at, expires }: Invitation): string {
    if (joined_name) return t('Joined as {{name}} ({{code}})', { name: joined_name, code: joined_code });
    if (deleted_at) return t('Revoked');
    return expires < today ? t('Expired') : t('Until {{day}}', { day: formatDay(expires) });
  }

  return (
    <>
      <RowsCard
        title={t('Links')}
        action={
          can(createInvitation) && {
            label: t('Invite by link'),
            icon: Link2,
            onPress: () => setInviting(true),
          }
        }
        listing={made}
        item={(link) => ({
          title: link.name,
          detail: dotted(t(INVITEE_LABELS[link.invitee]), sayState(link)),
          trailing: isOpenOn(link, today) && (
            <Button kind="quiet" destructive label={t('Revoke')} onPress={() => revoke(link)} />
          ),
        })}
        empty={t('A link brings in a business that is not on this server yet.')}
      />
      {isInviting && <InviteByLinkDialog {...{ invitees, supplier }} onClose={() => setInviting(false)} />}
    </>
  );
}
