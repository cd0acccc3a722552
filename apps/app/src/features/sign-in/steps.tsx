import { useMutation } from '@tanstack/react-query';
import type { SignInStep } from '@trace/domain/base/organizations/session';
import { input } from '@trace/domain/engine/input';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormFailure, saveAction, TextField } from '~/forms/fields';
import { useForm } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { askToSignIn, openStep, proceed, startSso } from './enter';
import { SignInFailure } from './opened-link';
import { OrganizationList } from './organization-list';
import { SignInFrame } from './sign-in-frame';

export function ChooseOrganization({
  ticket,
  organizations,
}: Extract<SignInStep, { step: 'choose' }>): ReactNode {
  const { mutate, error, reset } = useMutation({
    mutationFn: async (org_id: string) => proceed(await askToSignIn('/auth/session', { ticket, org_id })),
    networkMode: 'always',
  });
  if (error) return <SignInFailure error={error} retry={reset} />;
  return (
    <SignInFrame title={t('Choose an organization')} text={t('You can switch later, in Settings.')}>
      <OrganizationList organizations={organizations} onPick={mutate} />
    </SignInFrame>
  );
}

export function SecondFactor(step: Extract<SignInStep, { step: 'code' }>): ReactNode {
  const form = useForm({
    schema: z.object({ code: input.code }),
    defaults: {},
    save: async ({ code }) => proceed(await askToSignIn('/auth/code', { ...step, code })),
  });
  return (
    <SignInFrame
      title={t('Enter your code')}
      text={
        step.method === 'sms'
          ? t('It was sent to your phone by text message.')
          : t('It is in your authenticator app.')
      }
    >
      <TextField
        form={form}
        name="code"
        label={t('Code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormFailure form={form} />
      <Button kind="primary" {...saveAction(form, t('Sign in'))} />
      <Button kind="quiet" label={t('Cancel')} onPress={() => openStep.set(null)} />
    </SignInFrame>
  );
}

export function SingleSignOn({ onBack }: { onBack: () => void }): ReactNode {
  const form = useForm({
    schema: z.object({ org_code: input.code }),
    defaults: {},
    save: ({ org_code }) => startSso(org_code),
  });
  return (
    <SignInFrame
      title={t('Single sign-on')}
      text={t("You continue on your organization's own sign-in page.")}
    >
      <TextField
        form={form}
        name="org_code"
        label={t('Organization code')}
        hint={t('The letters that start your lot codes.')}
        autoCapitalize="characters"
        autoFocus
      />
      <FormFailure form={form} />
      <Button kind="primary" {...saveAction(form, t('Continue'))} />
      <Button kind="quiet" label={t('Use an email link instead')} onPress={onBack} />
    </SignInFrame>
  );
}
