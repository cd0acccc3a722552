import { useQuery } from '@tanstack/react-query';
import type { SignInOptions } from '@trace/domain/base/organizations/session';
import { input } from '@trace/domain/engine/input';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { serverApi, useSession } from '~/data/session';
import { FormFailure, saveAction, TextField } from '~/forms/fields';
import { useForm } from '~/forms/use-form';
import { useLanguage } from '~/i18n/language';
import { t } from '~/i18n/t';
import { useServerUrl } from '~/platform/server-url';
import { Button } from '~/ui/button';
import { LanguageChoice } from '~/ui/language-choice';
import { DemoPersonas } from './demo-personas';
import { askToSignIn, openStep } from './enter';
import { OpenedLink } from './opened-link';
import { returnHere } from './pkce';
import { SignInFrame } from './sign-in-frame';
import { ScanPass } from './scan-pass';
import { ChangeServer, connect, PasteLink, ServerAddress } from './server-address';
import { ChooseOrganization, SecondFactor, SingleSignOn } from './steps';

const request = z.object({ email: input.email });

function AskForLink(): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  const language = useLanguage();
  const [isSso, setSso] = useState(false);
  const options = useQuery({
    queryKey: ['sign-in options'],
    queryFn: () => serverApi().get<SignInOptions>('/auth/options'),
  }).data;
  const form = useForm({
    schema: request,
    defaults: {},
    save: async (data) =>
      askToSignIn('/auth/link', { ...data, language, ...(await returnHere()) }).then(() =>
        setSentTo(data.email),
      ),
  });

  if (isSso) return <SingleSignOn onBack={() => setSso(false)} />;
  if (sentTo) {
    const byTerminal = options?.delivery === 'terminal';
    const text = byTerminal
      ? t("This server sends no mail yet, so the link for {{email}} is printed on the server's terminal.", {
          email: sentTo,
        })
      : t('A link is on its way to {{email}}. Open it on this device within an hour.', { email: sentTo });
    return (
      <SignInFrame title={byTerminal ? t('Your link is ready') : t('Check your email')} text={text}>
        <PasteLink />
        <Button label={t('Use another email')} onPress={() => setSentTo(undefined)} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame title={t('Sign in')} text={t('We send you a link. There is no password.')}>
      <TextField
        form={form}
        name="email"
        label={t('Email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormFailure form={form} />
      <Button kind="primary" {...saveAction(form, t('Send me a link'))} />
      {options?.has_sso && <Button label={t('Use single sign-on')} onPress={() => setSso(true)} />}
      <ScanPass connect={connect} />
      <ChangeServer />
      <LanguageChoice />
      {options && options.demo.length > 0 && <DemoPersonas personas={options.demo} />}
    </SignInFrame>
  );
}

export function SignInScreen(): ReactNode {
  const { token, stytch_token_type } = useLocalSearchParams<{ token?: string; stytch_token_type?: string }>();
  const open = openStep.use();
  // Only a session that was there when the screen opened counts. One that starts here does its own
  // navigation.
  const [session] = useState(useSession());
  if (!useServerUrl()) return <ServerAddress />;
  if (token) return <OpenedLink token={token} kind={stytch_token_type} />;
  if (open) return open.step === 'choose' ? <ChooseOrganization {...open} /> : <SecondFactor {...open} />;
  return session ? <Redirect href="/" /> : <AskForLink />;
}
