import { translatorOf } from '@trace/domain/locales/catalogues';
import { languageAmong } from '@trace/domain/locales/languages';

interface Letter {
  subject: string;
  text: string;
}

export function signInMail(link: string, language: string | undefined): Letter {
  const t = translatorOf(languageAmong(language));
  const text = t('Open this link to sign in to Commodity Trace. It works once, for an hour.');
  return { subject: t('Your sign-in link'), text: `${text}\n${link}\n` };
}

export function invitationMail(organization: string, link: string, language: string | undefined): Letter {
  const t = translatorOf(languageAmong(language));
  const text = t('{{organization}} has added you to Commodity Trace. Sign in with this email address at', {
    organization,
  });
  return { subject: t('You are invited to Commodity Trace'), text: `${text}\n${link}\n` };
}
