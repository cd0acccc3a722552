import { useMutation, useQuery } from '@tanstack/react-query';
import type { Admission, Session } from '@trace/domain/organizations/session';
import { Refusal, refuse } from '@trace/domain/refusals';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { sayError, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Loading } from '~/ui/states';
import { askToSignIn, enter } from './enter';
import { OrganizationList } from './organization-list';
import { Porch } from './porch';

async function admit(token: string): Promise<Admission> {
  const admission = await askToSignIn<Admission>('/auth/admit', { token });
  return admission.organizations.length > 0 ? admission : refuse('no_access');
}

function Failure({ error, retry }: { error: Error; retry: () => unknown }): ReactNode {
  const code = error instanceof Refusal ? error.code : undefined;
  const anew = { label: t('Get a new link'), onPress: () => router.replace('/sign-in') };
  const advice =
    code === 'no_access'
      ? t("Ask the organization's admin to add your email, or sign in with another.")
      : t('A link works once, and only for an hour.');
  const isFinal = code === 'link_expired' || code === 'no_access';
  return (
    <Porch title={sayError(error)} text={isFinal ? advice : undefined}>
      <Button kind="primary" {...(isFinal ? anew : { label: t('Try again'), onPress: retry })} />
    </Porch>
  );
}

/** Where a sign-in link leads: straight in, or to the choice of organization. */
export function OpenedLink({ token }: { token: string }): ReactNode {
  // A link is spent by reading it, so it must be read exactly once.
  const admission = useQuery({
    queryKey: ['admit', token],
    queryFn: () => admit(token),
    staleTime: 'static',
    gcTime: 0,
  });
  const { mutate: choose, error } = useMutation({
    mutationFn: (org_id: string) =>
      askToSignIn<Session>('/auth/session', { ticket: admission.data?.ticket, org_id }),
    onSuccess: enter,
    networkMode: 'always',
  });
  const organizations = admission.data?.organizations;
  const only = organizations?.length === 1 ? organizations[0]?.org_id : undefined;
  useEffect(() => void (only && choose(only)), [only, choose]);

  const failure = admission.error ?? error;
  if (failure)
    return (
      <Failure
        error={failure}
        retry={admission.error ? admission.refetch : () => router.replace('/sign-in')}
      />
    );
  if (!organizations || only)
    return (
      <Porch title={t('Signing you in…')}>
        <Loading />
      </Porch>
    );
  return (
    <Porch title={t('Choose an organization')} text={t('You can switch later, in Settings.')}>
      <OrganizationList organizations={organizations} onPick={choose} />
    </Porch>
  );
}
