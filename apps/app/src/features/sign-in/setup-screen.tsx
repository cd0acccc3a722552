import { useQuery } from '@tanstack/react-query';
import type { SignInOptions } from '@trace/domain/base/organizations/session';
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
  const options = useQuery({
    queryKey: ['set-up', token],
    queryFn: () => serverApi().get<SignInOptions>('/auth/options'),
    gcTime: 0,
    staleTime: Infinity,
  });
  if (options.isPending) return <Loading />;
  if (options.data?.is_set_up)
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
