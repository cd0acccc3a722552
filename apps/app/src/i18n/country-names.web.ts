const names = {
  fr: new Intl.DisplayNames('fr', { type: 'region' }),
  es: new Intl.DisplayNames('es', { type: 'region' }),
};

export const foreignCountryName = (code: string, language: keyof typeof names): string | undefined =>
  names[language].of(code);
