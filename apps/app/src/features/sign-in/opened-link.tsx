import { useQuery } from '@tanstack/react-query';
import { Refusal } from '@trace/domain/engine/refusals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { sayError, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Loading } from '~/ui/states';
import { askToSignIn, openStep, proceed } from './enter';
import { storedVerifier } from './pkce';
import { SignInFrame } from './sign-in-frame';

function startAnew(): void {
  openStep.set(null);
  router.replace('/sign-in');
}

export function SignInFailure({ error, retry }: { error: Error; retry: () => unknown }): ReactNode {
  const code = error instanceof Refusal ? error.code : undefined;
  const advice = {
    no_access: t("Ask the organization's admin to add your email, or sign in with another."),
    link_expired: t('A link works once, and only for an hour.'),
  }[code as string];
  const canRetry = code === 'sign_in_unavailable' || code === 'too_many_requests';
  return (
    <SignInFrame title={sayError(error)} text={advice}>
      <Button
        kind="primary"
        {...(canRetry
          ? { label: t('Try again'), onPress: retry }
          : { label: t('Get a new link'), onPress: startAnew })}
      />
    </SignInFrame>
  );
}

/** Where a sign-in link, an invitation or single sign-on returns to. */
export function OpenedLink({ token, kind }: { token: string; kind?: string }): ReactNode {
  // A link is spent by reading it, so it must be read exactly once.
  const { error, refetch } = useQuery({
    queryKey: ['admit', token],
    queryFn: async () =>
      proceed(await askToSignIn('/auth/admit', { token, kind, verifier: storedVerifier() })).then(() => null),
    staleTime: 'static',
    gcTime: 0,
  });
  return error ? (
    <SignInFailure error={error} retry={refetch} />
  ) : (
    <SignInFrame title={t('Signing you in…')}>
      <Loading />
    </SignInFrame>
  );
}
