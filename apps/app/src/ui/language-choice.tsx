import { LANGUAGE_NAMES, type Language } from '@trace/domain/locales/languages';
import type { ReactNode } from 'react';
import { chooseLanguage, reader } from '~/i18n/language';
import { t } from '~/i18n/t';
import { Choice } from './choice';
import { tryAction } from './overlays';

/** Each in its own language, so that anyone finds theirs. */
export const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function LanguageChoice(): ReactNode {
  return (
    <Choice
      label={t('Language')}
      options={LANGUAGE_OPTIONS}
      value={reader().language}
      onChange={(language) => language && void tryAction(() => chooseLanguage(language))}
    />
  );
}
