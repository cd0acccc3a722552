import { ServerApi } from '@trace/device/link/server-api';
import type { SignInOptions } from '@trace/domain/base/organizations/session';
import { input } from '@trace/domain/engine/input';
import { refuse, refuseValue } from '@trace/domain/engine/refusals';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormFailure, saveAction, TextField } from '~/forms/fields';
import { useForm } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { setServerUrl, useServerUrl } from '~/platform/server-url';
import { Button } from '~/ui/button';
import { SignInFrame } from './sign-in-frame';
import { ScanPass } from './scan-pass';

const ADDRESS = /^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]|$)/i;
const AS_ADDRESS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

const addressEntry = z.object({ address: input.text(500) });
const linkEntry = z.object({ link: input.text(2000) });

export async function connect(typed: string): Promise<void> {
  const [, scheme = 'https://', host] =
    ADDRESS.exec(typed) ?? refuse('server_not_found', { field: 'address' });
  const url = `${scheme}${host}`.toLowerCase();
  if (url.startsWith('http:') && !__DEV__) refuse('server_not_secure', { field: 'address' });
  const options = await new ServerApi({ url })
    .get<Partial<SignInOptions>>('/auth/options')
    .catch(() => undefined);
  if (!options?.delivery) refuse('server_not_found', { field: 'address' });
  setServerUrl?.(url);
}

/** Asks for the server's address. It is the first screen of the phone app. */
export function ServerAddress(): ReactNode {
  const form = useForm({ schema: addressEntry, defaults: {}, save: ({ address }) => connect(address) });
  return (
    <SignInFrame
      title={t('Connect to your organization')}
      text={t('Enter the address at which your organization opens Commodity Trace in a browser.')}
    >
      <TextField
        form={form}
        name="address"
        label={t('Server address')}
        placeholder="trace.example.org"
        {...AS_ADDRESS}
      />
      <FormFailure form={form} />
      <Button kind="primary" {...saveAction(form, t('Connect'))} />
      <ScanPass connect={connect} />
    </SignInFrame>
  );
}

export function ChangeServer(): ReactNode {
  const address = useServerUrl();
  return (
    setServerUrl && (
      <Button
        kind="quiet"
        label={t('Use a server other than {{address}}', { address })}
        onPress={() => setServerUrl?.('')}
      />
    )
  );
}

/** A phone opens a mailed link in its browser, which would sign in there and not here. */
export function PasteLink(): ReactNode {
  const form = useForm({
    schema: linkEntry,
    defaults: {},
    save: async ({ link }) =>
      router.replace(
        `/sign-in?${/\?(\S*\btoken=\S+)/.exec(link)?.[1] ?? refuseValue('link', 'sign_in_link')}`,
      ),
  });
  return (
    setServerUrl && (
      <>
        <TextField
          form={form}
          name="link"
          label={t('Sign-in link')}
          hint={t('Copy the link without opening it, and paste it here.')}
          {...AS_ADDRESS}
        />
        <Button kind="primary" {...saveAction(form, t('Sign in'))} />
      </>
    )
  );
}
