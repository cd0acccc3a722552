import { expect, test } from 'vitest';
import { writeXlsx } from '../grids/xlsx.ts';
import { readProducers } from './read-producers.ts';

const read = (file, spelling?) =>
  readProducers(typeof file === 'string' ? Buffer.from(file) : file, 'members', spelling);

test.each([
  ['a clean file', 'code,name,gender,birth_year,village\n007,Aya Koné,female,1980,Méagui'],
  [
    'French Excel',
    Buffer.from(
      'Liste des membres, 2026\r\n\r\nCODE PLANTEUR *;Nom;Prénoms;Sexe;Date de naissance;Village\r\n;;;;;\r\n007;Koné;Aya;F;03/04/1980;Méagui\r\n',
      'latin1',
    ),
  ],
  [
    'Unicode text',
    Buffer.from(
      '\ufeffCódigo\tNombre\tApellidos\tSexo\tAño de nacimiento\tVereda\n007\tAya\tKoné\tMujer\t1.980\tMéagui',
      'utf16le',
    ),
  ],
  [
    'a workbook',
    await writeXlsx({
      Members: [
        ['Registry'],
        [],
        ['Farmer ID', 'Last name', 'First name', 'Sex', 'Year of birth', 'Community'],
        ['007', 'Koné', 'Aya', 'Woman', 1980, 'Méagui'],
      ],
    }),
  ],
])('%s gives the same producer', async (_, file) => {
  expect(await read(file)).toMatchObject([
    { code: '007', name: 'Aya Koné', gender: 'female', birth_year: 1980, village: 'Méagui', problems: [] },
  ]);
});

test('a day with a year of two digits may lie a few years ahead, and a birth may not', async () => {
  const year = new Date().getFullYear() + 5;
  const day = `25/03/${year % 100}`;
  expect(await read(`code,name,date of birth,inspection date\n1,A,${day},${day}`)).toMatchObject([
    { birth_year: year - 100, inspected_on: `${year}-03-25` },
  ]);
});

test('M beside H is a man in French, and a woman in Spanish', async () => {
  const genders = async (header) =>
    (await read(`code,name,${header}\n1,A,M\n2,B,H`)).map(({ gender }) => gender);
  expect([await genders('Sexe'), await genders('Sexo')]).toEqual([
    ['male', 'male'],
    ['female', 'male'],
  ]);
});

test.each([
  ['code,name,sexo\n1,Ana,M', 'cell_gender_ambiguous'],
  ['code,name,consent\n1,Ana,non', 'consent_required'],
  ['code,name\n1,Ana\n1,Eva', 'row_repeated'],
  ['code,name\n1,Koné, Aya', 'row_too_long'],
  ['code,name\n2.25E+11,Ana', 'cell_code_is_number'],
  ['code,name,inspection date\n1,Ana,03/04/2026', 'cell_date_ambiguous'],
  ['code,name,inspection date\n1,Ana,31/02/2026', 'cell_not_date'],
])('%j is refused with its cause', async (file, code) => {
  expect((await read(file)).at(-1).problems).toMatchObject([{ code }]);
});

test("a column's other rows settle what one leaves open", async () => {
  const rows = await read(
    'code;name;sexo;fecha de inspección\n1;Ana;M;03/04/2026\n2;Luis;H;25/04/26\n3;Eva;M;1er août 2026',
  );
  expect(rows.map(({ gender, inspected_on }) => [gender, inspected_on])).toEqual([
    ['female', '2026-04-03'],
    ['male', '2026-04-25'],
    ['female', '2026-08-01'],
  ]);
});

test.each(['Card', 'Card number', 'N° de carte', 'Código de barras'])(
  "a member's card is read from %s",
  async (header) => {
    expect(await read(`code;name;${header}\n007;Aya;CCC  0042`)).toMatchObject([
      { code: '007', card: 'CCC 0042' },
    ]);
  },
);
