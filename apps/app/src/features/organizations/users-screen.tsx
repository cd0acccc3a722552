import { users, type User } from '@trace/domain/organizations/records';
import type { SignInOptions } from '@trace/domain/organizations/session';
import { userCommands } from '@trace/domain/organizations/users';
import UserIcon from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '~/data/device';
import { useLocal, useOnline } from '~/data/queries';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useRecordForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Column } from '~/ui/layout';
import { confirm, toast, tryAction } from '~/ui/overlays';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { PAPER } from '~/ui/theme';
import { sayRoles } from './labels';
import { RightsFields } from './rights-fields';
import { SettingsList, type EditorProps } from './settings-list';

function UserEditor({ stored, onClose }: EditorProps<User>): ReactNode {
  const device = useDevice();
  const isBuiltIn = useOnline<SignInOptions>('/auth/options').data?.has_sso === false;
  const [pass, setPass] = useState<string>();

  /** The server must have heard of the user first. */
  async function ask<Answer>(id: string, what: string): Promise<Answer> {
    await device.sync();
    return device.api.post<Answer>(`/api/users/${id}/${what}`);
  }
  const invite = (id: string): Promise<boolean> =>
    tryAction(async () => {
      const { delivery } = await ask<Pick<SignInOptions, 'delivery'>>(
        id,
        `invitation?language=${reader().language}`,
      );
      toast(
        delivery === 'email'
          ? t('The invitation is sent.')
          : t('This server sends no mail yet. Tell them its address yourself.'),
      );
    });
  const form = useRecordForm({
    record: users,
    commands: userCommands,
    stored,
    defaults: { roles: [] },
    onSaved(id) {
      if (!stored && isBuiltIn && form.state.getValues('email')) void invite(id);
      onClose();
    },
  });
  async function deactivate({ id, name }: User): Promise<void> {
    const question = {
      title: t('Deactivate {{name}}?', { name }),
      text: t('Their sessions and API tokens end, so let them sync first. What they recorded stays.'),
      yes: t('Deactivate'),
      destructive: true,
    };
    if ((await confirm(question)) && (await tryAction(() => device.run(userCommands.archive, { id }))))
      onClose();
  }
  const showPass = (id: string): Promise<boolean> =>
    tryAction(async () => setPass((await ask<{ url: string }>(id, 'pass')).url));

  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit user') : t('New user')}
      save={t('Save user')}
      actions={[stored && { label: t('Deactivate'), destructive: true, onPress: () => deactivate(stored) }]}
      onClose={onClose}
    >
      {pass && (
        <Column gap={8} align="center" role="img" aria-label={t('Sign-in QR')}>
          <QRCode value={pass} size={220} quietZone={12} color={PAPER.ink} backgroundColor={PAPER.ground} />
          <Text variant="small" align="center">
            {t('Whoever scans this is signed in as this user. It works once, for 15 minutes.')}
          </Text>
        </Column>
      )}
      {stored && isBuiltIn && !pass && (
        <Button
          label={stored.email ? t('Send the invitation again') : t('Show a sign-in QR')}
          onPress={() => (stored.email ? invite(stored.id) : showPass(stored.id))}
        />
      )}
      <TextField form={form} name="name" label={t('Name')} autoFocus={!stored} autoCapitalize="words" />
      <TextField
        form={form}
        name="email"
        label={t('Email')}
        optional
        hint={
          isBuiltIn ? t('Without one, open the user after saving and show them a sign-in QR.') : undefined
        }
        inputMode="email"
        autoCapitalize="none"
      />
      <RightsFields form={form} />
    </FormDialog>
  );
}

export function UsersScreen(): ReactNode {
  const rows = useLocal(['users'], (db) =>
    db.selectFrom('users').selectAll().where('deleted_at', 'is', null).orderBy('name').execute(),
  );
  if (!rows) return <Loading />;
  return (
    <SettingsList
      title={t('Users')}
      add={t('Invite user')}
      rows={rows}
      exported={({ name, email, roles }) => ({
        [t('Name')]: name,
        [t('Email')]: email,
        [t('Roles')]: sayRoles(roles),
      })}
      item={({ name, email, roles }) => ({
        title: name,
        detail: dotted(email, sayRoles(roles)),
        icon: UserIcon,
      })}
      empty={{ icon: UserIcon, title: t('No users yet') }}
      editor={UserEditor}
    />
  );
}
