import {
  addPartner,
  isActivePartner,
  removePartner,
  setPartnerDisclosure,
} from '@trace/domain/base/organizations/partners';
import type { Partner } from '@trace/domain/base/organizations/records';
import { input } from '@trace/domain/engine/input';
import type { Organization } from '@trace/domain/engine/organization';
import { INVITEES } from '@trace/domain/suppliers/records';
import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { Invitations } from '~/features/base/invite-by-link';
import { ORG_TYPE_LABELS } from '~/features/base/labels';
import { NotOnServer } from '~/features/base/not-on-server';
import { SettingsList } from '~/features/base/settings-list';
import { DisclosureField } from '~/features/exchange/shipments/buyer-fields';
import { usePartners } from '~/features/exchange/shipments/queries';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { useForm } from '~/forms/use-form';
import { countryName, dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { confirm, tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';

const codeSchema = z.object({ code: input.code });

function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const device = useDevice();
  const { org } = useWorkplace();
  const form = useForm({
    schema: codeSchema,
    defaults: {},
    async save({ code }) {
      const { id, name, type, country } = await device.api.get<Organization>(
        `/api/directory/${encodeURIComponent(code)}`,
      );
      const text = dotted(t(ORG_TYPE_LABELS[type]), countryName(country));
      if (!(await confirm({ title: t('Invite {{name}}?', { name }), text, yes: t('Invite') }))) return;
      await device.run(addPartner, { org_id: id });
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('Invite a partner')} save={t('Find')} onClose={onClose}>
      <TextField
        form={form}
        name="code"
        label={t('Their organization code')}
        hint={t('Their lot codes start with it. Yours is {{code}}.', { code: org.code })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <NotOnServer invitees={['supplier', 'buyer']} />
    </FormDialog>
  );
}

function sayStanding(partner: Partner): string {
  if (isActivePartner(partner)) return t('You can dispatch to each other');
  return partner.added_by_us ? t('Waiting for them to accept') : t('Has invited you');
}

function PartnerDialog({ partner, onClose }: { partner: Partner; onClose: () => void }): ReactNode {
  const device = useDevice();
  const { partner_org_id: org_id, default_disclose } = partner;
  const name = partner.name ?? t('New partner');
  const form = useCommandForm({
    command: setPartnerDisclosure,
    defaults: { org_id, default_disclose },
    onSaved: onClose,
  });
  const run = async (command: typeof addPartner): Promise<unknown> =>
    (await tryAction(() => device.run(command, { org_id }))) && onClose();
  const remove = (label: string): Action => ({
    label,
    destructive: true,
    onPress: async () =>
      (await confirm({
        title: name,
        text: t('Neither can dispatch to the other. What was shipped stays traceable.'),
        yes: label,
        destructive: true,
      })) && run(removePartner),
  });

  if (isActivePartner(partner))
    return (
      <FormDialog
        form={form}
        title={name}
        save={t('Save')}
        actions={[remove(t('End partnership'))]}
        onClose={onClose}
      >
        <Text color="muted">
          {t(
            'Each dispatch to this partner starts at this level. Prices and your other customers are never disclosed.',
          )}
        </Text>
        <DisclosureField form={form} name="default_disclose" />
      </FormDialog>
    );
  return (
    <Dialog
      title={name}
      onClose={onClose}
      actions={[remove(partner.added_by_us ? t('Withdraw') : t('Decline'))]}
      primary={partner.added_by_us ? undefined : { label: t('Accept'), onPress: () => run(addPartner) }}
    >
      <Text color="muted">
        {t(
          'Once both have agreed, you can dispatch lots to each other. A partner sees only what you send them.',
        )}
      </Text>
    </Dialog>
  );
}

export function PartnersScreen(): ReactNode {
  return (
    <SettingsList
      title={t('Partners')}
      add={t('Invite a partner')}
      rows={usePartners().filter(({ added_by_us, added_by_them }) => added_by_us || added_by_them)}
      item={(partner) => ({
        title: partner.name ?? t('New partner'),
        detail: sayStanding(partner),
        icon: Handshake,
      })}
      empty={{
        icon: Handshake,
        title: t('No partners yet'),
        text: t('Invite a buyer or a supplier, and the trace goes on across both of you.'),
      }}
      editor={({ stored, onClose }) =>
        stored ? <PartnerDialog partner={stored} onClose={onClose} /> : <InviteDialog onClose={onClose} />
      }
      after={<Invitations invitees={INVITEES} />}
    />
  );
}
