import { foundingInput } from '@trace/domain/base/organizations/founding';
import type { Session } from '@trace/domain/base/organizations/session';
import type { OrgType } from '@trace/domain/engine/organization';
import type { ReactNode } from 'react';
import { countryOptions, ORG_TYPE_LABELS } from '~/features/base/labels';
import { FormFailure, PickerField, saveAction, TextField } from '~/forms/fields';
import { useForm } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { optionsOf } from '~/ui/choice';
import { LanguageChoice } from '~/ui/language-choice';
import { askToSignIn, enter } from './enter';
import { SignInFrame } from './sign-in-frame';

interface Props {
  /** The route that spends the token. */
  path: string;
  token: string;
  types: readonly OrgType[];
  name?: string;
  children?: ReactNode;
}

export function FoundingForm({ path, token, types, name, children }: Props): ReactNode {
  const form = useForm({
    schema: foundingInput,
    defaults: { type: types[0], name },
    save: async (organization) => enter(await askToSignIn<Session>(path, { token, organization })),
  });
  return (
    <SignInFrame title={t('Create your organization')} text={t('You become its admin, with every role.')}>
      <TextField form={form} name="name" label={t('Organization name')} />
      <TextField
        form={form}
        name="code"
        label={t('Short code')}
        hint={t('2 to 6 letters or digits. It starts every lot code, and cannot change.')}
        autoCapitalize="characters"
      />
      {types.length > 1 && (
        <PickerField
          form={form}
          name="type"
          label={t('Type')}
          options={optionsOf(ORG_TYPE_LABELS).filter(({ value }) => types.includes(value))}
        />
      )}
      <PickerField form={form} name="country" label={t('Country')} options={countryOptions()} />
      <TextField form={form} name="admin_name" label={t('Your name')} autoComplete="name" />
      <TextField
        form={form}
        name="admin_email"
        label={t('Your email')}
        hint={t('You sign in with it from now on.')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <FormFailure form={form} />
      <Button kind="primary" {...saveAction(form, t('Create organization'))} />
      {children}
      <LanguageChoice />
    </SignInFrame>
  );
}
