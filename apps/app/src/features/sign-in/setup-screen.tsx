import { useQuery } from '@tanstack/react-query';
import type { SetupLink } from '@trace/domain/base/organizations/session';
import { ORG_TYPES } from '@trace/domain/engine/organization';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { serverApi } from '~/data/session';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Loading } from '~/ui/states';
import { FoundingForm } from './founding-form';
import { SignInFrame } from './sign-in-frame';

export function SetupScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const link = useQuery({
    queryKey: ['set-up', token],
    queryFn: () => serverApi().post<SetupLink>('/auth/setup/link', { token }),
    gcTime: 0,
    staleTime: Infinity,
  });
  if (link.isPending) return <Loading />;
  if (link.data?.state === 'expired')
    return (
      <SignInFrame
        title={t('This link no longer works')}
        text={t('A set-up link lasts one day. Start the server again, and it prints a new one.')}
      />
    );
  if (link.data?.state === 'used')
    return (
      <SignInFrame
        title={t('This link has been used')}
        text={t('This server is set up already. Sign in, or ask its admin to add you.')}
      >
        <Button kind="primary" label={t('Sign in')} href="/sign-in" />
      </SignInFrame>
    );
  return <FoundingForm path="/auth/setup" token={token} types={ORG_TYPES} />;
}
