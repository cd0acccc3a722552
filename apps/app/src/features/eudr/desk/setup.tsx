import { updateOrganization } from '@trace/domain/base/organizations/settings';
import { EU_SYSTEMS, type EuSystem } from '@trace/domain/due-diligence/records';
import { euAccountInput, type EuAccountShown } from '@trace/domain/due-diligence/reports';
import type { EudrRole } from '@trace/domain/engine/organization';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { CheckField, ChoiceField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { useForm } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Facts } from '~/ui/facts';
import { Item } from '~/ui/item';
import { tryAction } from '~/ui/overlays';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { EUDR_ROLE_HINTS, EUDR_ROLE_LABELS, SYSTEM_LABELS } from '../diligence/words';

function RoleDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { org } = useWorkplace();
  const form = useCommandForm({
    command: updateOrganization,
    defaults: {
      id: org.id,
      base_version: org.version,
      merge: true,
      eudr_role: org.eudr_role,
      is_sme: org.is_sme,
      eori: org.eori,
    },
    onSaved: onClose,
  });
  const role = form.state.watch('eudr_role') as EudrRole | null;
  return (
    <FormDialog form={form} title={t('Your role')} save={t('Save')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="eudr_role"
        label={t('Role')}
        options={optionsOf(EUDR_ROLE_LABELS)}
        hint={role ? t(EUDR_ROLE_HINTS[role]) : undefined}
      />
      <CheckField
        form={form}
        name="is_sme"
        label={t('A small or medium enterprise')}
        hint={t('Larger operators publish a report each year.')}
      />
      <TextField
        form={form}
        name="eori"
        label={t('EORI number')}
        hint={t('The operator’s number with EU customs.')}
        optional
      />
    </FormDialog>
  );
}

function AccountDialog({
  system,
  stored,
  onClose,
}: {
  system: EuSystem;
  stored?: EuAccountShown;
  onClose: () => void;
}): ReactNode {
  const { api } = useDevice();
  const path = `/api/eudr/accounts/${system}`;
  const form = useForm({
    schema: euAccountInput,
    defaults: { username: stored?.username, client_id: stored?.client_id },
    save: (account) => api.send('PUT', path, account).then(onClose),
  });
  const forget = {
    label: t('Remove'),
    destructive: true,
    onPress: async () => (await tryAction(() => api.send('DELETE', path))) && onClose(),
  };
  return (
    <FormDialog
      form={form}
      title={t(SYSTEM_LABELS[system])}
      save={t('Try and save')}
      actions={[stored ? forget : false]}
      onClose={onClose}
    >
      <Text color="muted">
        {t('You find these in your profile in the EU’s information system, under “Web Services Access”.')}
      </Text>
      <TextField
        form={form}
        name="username"
        label={t('User name')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <TextField
        form={form}
        name="key"
        label={t('Authentication key')}
        hint={t('It is stored encrypted, and never shown again.')}
        secureTextEntry
        autoComplete="off"
      />
      <TextField form={form} name="client_id" label={t('Client id')} autoCapitalize="none" optional />
    </FormDialog>
  );
}

export function EudrSetup(): ReactNode {
  const { org, can } = useWorkplace();
  const accounts = useOnline<{ items: EuAccountShown[] }>('/api/eudr/accounts');
  const [opened, open] = useState<EuSystem | 'role'>();
  const isAdmin = can(updateOrganization);
  const accountIn = (system: EuSystem): EuAccountShown | undefined =>
    accounts.data?.items.find((account) => account.system === system);
  return (
    <>
      <Card
        title={t('Your role')}
        action={
          isAdmin && {
            label: org.eudr_role ? t('Edit') : t('Set your role'),
            icon: Pencil,
            onPress: () => open('role'),
          }
        }
      >
        <Text color="muted">
          {org.eudr_role
            ? t(EUDR_ROLE_HINTS[org.eudr_role])
            : t('Your duties follow from your role. An admin sets it.')}
        </Text>
        <Facts
          facts={[
            [t('Role'), org.eudr_role && t(EUDR_ROLE_LABELS[org.eudr_role])],
            [t('A small or medium enterprise'), org.eudr_role && (org.is_sme ? t('Yes') : t('No'))],
            [t('EORI number'), org.eori],
          ]}
        />
      </Card>
      <Online query={accounts}>
        {() => (
          <Card list title={t('Accounts with the EU’s system')}>
            {EU_SYSTEMS.map((system) => (
              <Item
                key={system}
                icon={KeyRound}
                title={t(SYSTEM_LABELS[system])}
                detail={accountIn(system)?.username ?? t('None yet')}
                opens={isAdmin}
                onPress={isAdmin ? () => open(system) : undefined}
              />
            ))}
          </Card>
        )}
      </Online>
      {opened === 'role' && <RoleDialog onClose={() => open(undefined)} />}
      {opened && opened !== 'role' && (
        <AccountDialog
          system={opened}
          stored={accountIn(opened)}
          onClose={() => (open(undefined), void accounts.refetch())}
        />
      )}
    </>
  );
}
