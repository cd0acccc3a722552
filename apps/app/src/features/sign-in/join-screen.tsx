import { useQuery } from '@tanstack/react-query';
import { pack, type RequestBody } from '@trace/device/link/server-api';
import { INVITEE_TYPES, type OpenedInvitation } from '@trace/domain/suppliers/invitations';
import { router, useLocalSearchParams } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Handshake from 'lucide-react-native/icons/handshake';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { serverApi, useSession } from '~/data/session';
import { LinkDesk, type SendByLink } from '~/features/suppliers/link-desk';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { LanguageChoice } from '~/ui/language-choice';
import { tryAction } from '~/ui/overlays';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { FoundingForm } from './founding-form';
import { SignInFrame } from './sign-in-frame';

function Joining({
  token,
  link,
  refresh,
}: {
  token: string;
  link: OpenedInvitation;
  refresh: () => Promise<unknown>;
}): ReactNode {
  const session = useSession();
  const { invitee, name, invited_by, expires, may_found, desk } = link;
  const [way, setWay] = useState<'found' | 'send'>();
  const title = t('{{name}} invites you', { name: invited_by });
  const back = <Button kind="quiet" label={t('Back')} onPress={() => setWay(undefined)} />;

  const send: SendByLink = async (path, body) => {
    const { bytes, headers } = 'bytes' in body ? (body as RequestBody) : pack(body);
    const answer = await serverApi().sendPacked('POST', `/auth/invitation/${path}`, {
      bytes,
      headers: { ...headers, 'x-invitation': token },
    });
    await refresh();
    return answer as never;
  };

  async function accept(): Promise<void> {
    await serverApi(session ?? undefined).post('/api/invitations/accept', { token });
    router.replace('/');
  }

  if (way === 'found')
    return (
      <FoundingForm
        path="/auth/invitation/organization"
        token={token}
        types={INVITEE_TYPES[invitee]}
        name={name}
      >
        {back}
      </FoundingForm>
    );
  if (way === 'send' && desk)
    return (
      <SignInFrame
        title={t('Send to {{name}}', { name: invited_by })}
        text={t('You can come back with the same link until {{day}}.', { day: formatDay(expires) })}
      >
        <LinkDesk desk={desk} send={send} />
        {back}
      </SignInFrame>
    );
  return (
    <SignInFrame title={title} text={t('This link is for {{name}}.', { name })}>
      <Card list>
        {may_found && (
          <Item
            icon={Building2}
            title={t('Create your organization')}
            detail={t('Keep your own records here. They see only what you send them.')}
            opens
            onPress={() => setWay('found')}
          />
        )}
        {desk && (
          <Item
            icon={Upload}
            title={t('Just send plots and papers')}
            detail={t('You need no account.')}
            opens
            onPress={() => setWay('send')}
          />
        )}
        {session && (
          <Item
            icon={Handshake}
            title={t('Accept as {{name}}', { name: session.org_name })}
            detail={t('An admin can do this.')}
            opens
            onPress={() => void tryAction(accept)}
          />
        )}
      </Card>
      {!session && (
        <Text variant="small">
          {t('If your organization is on this server already, sign in and open the link again.')}
        </Text>
      )}
      {!may_found && (
        <Text variant="small">{t('On this server, only its operator adds organizations.')}</Text>
      )}
      <LanguageChoice />
    </SignInFrame>
  );
}

/** Where a partner's link leads. It needs no session. */
export function JoinScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const link = useQuery({
    queryKey: ['invitation', token],
    queryFn: () => serverApi().post<OpenedInvitation>('/auth/invitation', { token }),
  });
  if (link.data) return <Joining token={token} link={link.data} refresh={link.refetch} />;
  return (
    <SignInFrame title={t('Invitation')}>
      <Online query={link}>{() => null}</Online>
      {link.isError && <Button label={t('Sign in')} href="/sign-in" />}
    </SignInFrame>
  );
}
