import { countryOptions } from './labels';

test('the countries are sorted once, since each comparison is costly on Hermes', () => {
  const compare = jest.spyOn(String.prototype, 'localeCompare');
  const labels = countryOptions().map(({ label }) => label);
  expect(labels.indexOf('Åland Islands')).toBeLessThan(labels.indexOf('Albania'));
  expect(countryOptions()).toBe(countryOptions());
  expect(compare).not.toHaveBeenCalled();
});
