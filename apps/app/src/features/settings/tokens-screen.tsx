import { tokenInput } from '@trace/domain/base/organizations/founding';
import type { Role } from '@trace/domain/engine/roles';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { sayRoles } from '~/features/base/labels';
import { TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useForm } from '~/forms/use-form';
import { dotted, formatDay, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { dateCell, exportRows, momentCell } from '~/ui/exported';
import { Input } from '~/ui/input';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { Empty, Online } from '~/ui/states';
import { Revoke } from './revoke';
import { RightsFields, useSaySections } from './rights-fields';

interface Token {
  id: string;
  name: string;
  roles: Role[];
  section_ids: string[];
  user_name: string;
  created_at: string;
  last_used_at: string | null;
}

function TokenDialog({
  onMade,
  onClose,
}: {
  onMade: (token: string) => void;
  onClose: () => void;
}): ReactNode {
  const { api } = useDevice();
  const form = useForm({
    schema: tokenInput,
    defaults: { roles: [] },
    save: async (wanted) => onMade((await api.post<{ token: string }>('/api/tokens', wanted)).token),
  });
  return (
    <FormDialog form={form} title={t('New API token')} save={t('Create token')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('Name')}
        hint={t('The program that will use it.')}
        autoFocus
      />
      <RightsFields form={form} />
    </FormDialog>
  );
}

export function TokensScreen(): ReactNode {
  const query = useOnline<{ items: Token[] }>('/api/tokens');
  const [isAdding, setAdding] = useState(false);
  const [secret, setSecret] = useState<string>();
  const saySections = useSaySections();

  function show(token: string): void {
    setSecret(token);
    setAdding(false);
    void query.refetch();
  }
  return (
    <Screen
      kind="narrow"
      title={t('API tokens')}
      back="/settings"
      primary={{ label: t('Add token'), icon: Plus, onPress: () => setAdding(true) }}
      actions={[
        query.data &&
          query.data.items.length > 0 &&
          exportRows(
            t('API tokens'),
            query.data.items,
            ({ name, roles, user_name, created_at, last_used_at }) => ({
              [t('Name')]: name,
              [t('Owner')]: user_name,
              [t('Roles')]: sayRoles(roles),
              [t('Date')]: dateCell(created_at),
              [t('Last use')]: last_used_at && momentCell(last_used_at),
            }),
          ),
      ]}
    >
      {secret && (
        <Card>
          <Input
            label={t('Your new token')}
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
                icon={KeyRound}
                title={t('No tokens yet')}
                text={t('A token lets another program read and write your records.')}
              />
            )}
            {items.map(({ id, name, roles, section_ids, user_name, created_at, last_used_at }) => (
              <Item
                key={id}
                icon={KeyRound}
                title={name}
                detail={[
                  roles.length > 0
                    ? dotted(sayRoles(roles), saySections(section_ids))
                    : t('No roles left: its owner has lost them'),
                  t('Made by {{name}} on {{day}}', { name: user_name, day: formatDay(created_at) }),
                  last_used_at
                    ? t('Last used {{moment}}', { moment: formatMoment(last_used_at) })
                    : t('Never used'),
                ].join('\n')}
                trailing={
                  <Revoke credentialId={id} name={name} warning={t('Programs that use it stop working.')} />
                }
              />
            ))}
          </Card>
        )}
      </Online>
      {isAdding && <TokenDialog onMade={show} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
