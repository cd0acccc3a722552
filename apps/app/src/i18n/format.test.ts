import { countryName } from './format';
import { chooseLanguage } from './language';

test("a phone names countries in the reader's language", async () => {
  await chooseLanguage('fr');
  expect(countryName('DE')).toBe('Allemagne');
  await chooseLanguage('es');
  expect(['BE', 'US', '??'].map(countryName)).toEqual(['Bélgica', 'Estados Unidos', '??']);
});
