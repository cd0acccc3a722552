import { msg } from '../values/text.ts';

/** How to write a value that was refused as `field_invalid`. The refusal's `details.expected` is a key of this. */
export const HOW_TO_WRITE = {
  text: msg('Write this as text.'),
  plain_text: msg(
    'This holds a hidden character that cannot be stored. Type it again instead of pasting it.',
  ),
  yes_no: msg('Choose yes or no.'),
  list: msg('Give a list of values here.'),
  object: msg('Give a group of named values here.'),
  choice: msg('Choose one of these: {{choices}}.'),
  id: msg('Choose a record, or give its id.'),
  day: msg('Write a date from 1900 on, like 2026-12-31.'),
  month: msg('Write a month like 2026-12.'),
  instant: msg('Write a date and time like 2026-12-31T14:30:00Z.'),
  amount: msg('Write an amount in figures, like 1800, with at most 6 decimals and no currency.'),
  currency: msg('Write the currency’s code of three letters, like XOF or EUR.'),
  country: msg('Choose a country, or write its code of two letters, like CI.'),
  time_zone: msg('Choose a time zone, like Africa/Abidjan.'),
  email: msg('Write an email address like name@example.org.'),
  phone: msg('Write a phone number in figures, like +225 07 01 02 03 04.'),
  web_address: msg('Write a web address like https://example.org, without spaces or accents.'),
  colour: msg('Write a colour like #7A2E1D.'),
  eori: msg('Write the country’s two letters, then up to 15 letters or digits, like FR12345678900012.'),
  hs_heading: msg('Write 2 to 6 digits, like 1801.'),
  gs1_prefix: msg('Write the 4 to 12 digits that GS1 gave you.'),
  identifier: msg('Start with a letter, and use only small letters, digits and _, like shade_trees.'),
  sign_in_link: msg('Paste the whole link from the email that we sent you.'),
  own_file: msg('Use a photo or a file that your own organization has added.'),
  cursor: msg('Use the cursor from an earlier answer, or leave it empty.'),
  absent: msg('Leave this out. It does not go with the rest.'),
  other_record: msg('This one cannot be used here. Choose another.'),
  distinct: msg('The same one is given twice. Give each only once.'),
  documented: msg('Write this as the API’s reference describes it.'),
} as const;

export type Expected = keyof typeof HOW_TO_WRITE;

export const isExpected = (key: unknown): key is Expected =>
  typeof key === 'string' && Object.hasOwn(HOW_TO_WRITE, key);
