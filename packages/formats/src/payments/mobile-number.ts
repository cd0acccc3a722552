import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';

/**
 * A mobile number as providers' bulk payments take it: the country's calling code and the digits, with no sign or
 * space. One that is written without a calling code is of `country`. Gives nothing for what no mobile phone can have.
 */
export function payableNumber(written: string | null, country: string): string | undefined {
  const options = { defaultCountry: country as CountryCode, extract: false };
  const number = written ? parsePhoneNumberFromString(written, options) : undefined;
  return number?.isValid() ? number.number.slice(1) : undefined;
}
