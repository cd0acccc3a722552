import { useQuery } from '@tanstack/react-query';
import type { Device } from '@trace/device/device';
import { users, type User } from '@trace/domain/base/organizations/records';
import type { SignInOptions } from '@trace/domain/base/organizations/session';
import { userCommands } from '@trace/domain/base/organizations/users';
import UserIcon from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { sayRoles } from '~/features/base/labels';
import { SettingsList } from '~/features/base/settings-list';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import type { EditorProps } from '~/forms/record-editor';
import { useRecordForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Column } from '~/ui/layout';
import { confirm, toast, tryAction } from '~/ui/overlays';
import { Loading, Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { PAPER } from '~/ui/theme';
import { useLiveUsers } from './queries';
import { RightsFields, useSayFacilities, useSaySections } from './rights-fields';

/** The server must have heard of the user first. */
async function askAbout<Answer>(device: Device, userId: string, what: string): Promise<Answer> {
  await device.sync();
  return device.api.post<Answer>(`/api/users/${userId}/${what}`);
}

function PassDialog({ user: { id, name }, onClose }: { user: User; onClose: () => void }): ReactNode {
  const device = useDevice();
  const pass = useQuery({
    queryKey: ['sign-in pass', id],
    queryFn: () => askAbout<{ url: string }>(device, id, 'pass'),
    // Each request makes a new pass. So the query never repeats by itself, and never shows a cached pass,
    // which may have been used.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return (
    <Dialog title={name} onClose={onClose}>
      <Online query={pass}>
        {({ url }) => (
          <Column gap={8} align="center" role="img" aria-label={t('Sign-in QR')}>
            <QRCode value={url} size={220} quietZone={12} color={PAPER.ink} backgroundColor={PAPER.ground} />
            <Text variant="small" align="center">
              {t('Whoever scans this is signed in as this user. It works once, for 15 minutes.')}
            </Text>
          </Column>
        )}
      </Online>
    </Dialog>
  );
}

function UserEditor({
  stored,
  onClose,
  onShowPass,
}: EditorProps<User> & { onShowPass: (id: string) => void }): ReactNode {
  const device = useDevice();
  const isBuiltIn = useOnline<SignInOptions>('/auth/options').data?.has_sso === false;

  const invite = (id: string): Promise<boolean> =>
    tryAction(async () => {
      const { delivery } = await askAbout<Pick<SignInOptions, 'delivery'>>(
        device,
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
      onClose();
      if (stored || !isBuiltIn) return;
      if (form.state.getValues('email')) void invite(id);
      else onShowPass(id);
    },
  });
  async function deactivate({ id, name }: User): Promise<void> {
    const question = {
      title: t('Deactivate {{name}}?', { name }),
      text: t(
        'Their sessions and API tokens end for good, and their devices hand in any unsent work for you to decide on. What they recorded stays, and you can restore them.',
      ),
      yes: t('Deactivate'),
      destructive: true,
    };
    if ((await confirm(question)) && (await tryAction(() => device.run(userCommands.archive, { id }))))
      onClose();
  }

  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit user') : t('New user')}
      save={t('Save user')}
      actions={[stored && { label: t('Deactivate'), destructive: true, onPress: () => deactivate(stored) }]}
      onClose={onClose}
    >
      {stored && isBuiltIn && (
        <Button
          label={stored.email ? t('Send the invitation again') : t('Show a sign-in QR')}
          onPress={() => (stored.email ? invite(stored.id) : (onClose(), onShowPass(stored.id)))}
        />
      )}
      <TextField form={form} name="name" label={t('Name')} autoFocus={!stored} autoCapitalize="words" />
      <TextField
        form={form}
        name="email"
        label={t('Email')}
        optional
        hint={isBuiltIn ? t('Without one, they sign in by scanning a QR on your screen.') : undefined}
        inputMode="email"
        autoCapitalize="none"
      />
      <RightsFields form={form} />
    </FormDialog>
  );
}

export function UsersScreen(): ReactNode {
  const rows = useLiveUsers();
  const [passFor, setPassFor] = useState<string>();
  const saySections = useSaySections();
  const sayFacilities = useSayFacilities();
  if (!rows) return <Loading />;
  const holder = rows.find(({ id }) => id === passFor);
  return (
    <SettingsList
      record={users}
      title={t('Users')}
      add={t('Invite user')}
      rows={rows}
      exported={({ name, email, roles, section_ids, facility_ids }) => ({
        [t('Name')]: name,
        [t('Email')]: email,
        [t('Roles')]: sayRoles(roles),
        [t('Sections')]: saySections(section_ids) || t('All sections'),
        [t('Works at')]: sayFacilities(facility_ids) || t('All sites'),
      })}
      item={({ name, email, roles, section_ids, facility_ids }) => ({
        title: name,
        detail: dotted(email, sayRoles(roles), saySections(section_ids), sayFacilities(facility_ids)),
        icon: UserIcon,
      })}
      empty={{ icon: UserIcon, title: t('No users yet') }}
      editor={(props) => <UserEditor {...props} onShowPass={setPassFor} />}
    >
      {holder && <PassDialog user={holder} onClose={() => setPassFor(undefined)} />}
    </SettingsList>
  );
}
