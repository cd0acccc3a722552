import type { DeclaredColumn } from '@trace/domain/engine/column';
import { furtherColumns } from '@trace/domain/engine/record-type';
import { isAlias } from '@trace/domain/farms/producers/alias';
import { cardNumber } from '@trace/domain/farms/producers/card';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { producers, type Gender } from '@trace/domain/farms/producers/records';
import type { Status } from '@trace/domain/farms/producers/status';
import { dayIn } from '@trace/domain/values/calendar';
import { fold, mayBePhoneNumber, msg } from '@trace/domain/values/text';
import { COUNTRIES } from '../plots/countries.ts';
import { PRODUCER_CODE_NAMES } from '../plots/read-plots.ts';
import { RowReader, vocabulary, type CheckedRow, type Spelling } from '../sheets/row-reader.ts';
import { columnsOf, unreadIn, type Columns, type Field, type Opening } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { ARCHIVED } from './archived.ts';
import { changeOf, repeatGuard } from './changes.ts';
import { needColumn } from './importer.ts';
import { STATUSES } from './standings.ts';

const KNOWN_BY_MANY_NAMES: readonly Field[] = [
  {
    key: 'code',
    label: msg('Code'),
    names: `producer code,${PRODUCER_CODE_NAMES},código,internal id,company-internal id,id,identifiant,numéro,número`,
  },
  {
    key: 'name',
    label: msg('Name'),
    names:
      'full name,producer name,farmer name,member name,operator name,nom complet,nom et prénoms,nom et prénom,nom prénoms,nom producteur,nom planteur,nombre completo,nombre y apellido,nombre y apellidos,nombres y apellidos,apellidos y nombres,nombre productor,nom,nombre,producer,farmer,producteur,planteur,productor',
  },
  {
    key: 'first_name',
    label: msg('First name'),
    names: 'given name,first names,other names,prénom,prénoms,nombres,primer nombre',
  },
  {
    key: 'last_name',
    label: msg('Last name'),
    names: 'surname,family name,nom de famille,apellido,apellidos',
  },
  { key: 'gender', label: msg('Gender'), names: 'sex,sexe,genre,sexo,género' },
  {
    key: 'birth_year',
    label: msg('Birth year'),
    names:
      'year of birth,date of birth,birth date,born,dob,yob,année naissance,date naissance,año nacimiento,fecha nacimiento',
  },
  {
    key: 'village',
    label: msg('Village'),
    names: 'community,town,localité,campement,aldea,comunidad,vereda,pueblo,caserío,localidad',
  },
  { key: 'region', label: msg('Region'), names: 'province,département,departamento,provincia,district' },
  { key: 'country', label: msg('Country'), names: 'country code,pays,país' },
  {
    key: 'household_size',
    label: msg('Household size'),
    names: 'household,family size,taille ménage,ménage,tamaño hogar,miembros hogar',
  },
  { key: 'group', label: msg('Group'), names: 'farmer group,groupe,section,grupo' },
  {
    key: 'mobile_money',
    label: msg('Mobile money number'),
    names:
      'mobile money,momo,momo number,numéro mobile money,n° mobile money,dinero móvil,número dinero móvil',
  },
  {
    key: 'card',
    label: msg('Card'),
    names:
      'card number,card no,card id,member card,member card number,farmer card,barcode,carte,n° carte,no carte,numéro carte,carte producteur,numéro carte producteur,carte membre,tarjeta,número tarjeta,carné,carnet,número carné,code-barres,código barras',
  },
  { key: 'consent', label: msg('Consent'), names: 'consent given,consentement,consentimiento' },
  { key: 'status', label: msg('Status'), names: 'standing,certification status,statut,estado,estatus' },
  { key: 'standard', label: msg('Standard'), names: 'norme,norma,estándar' },
  {
    key: 'inspected_on',
    label: msg('Inspection date'),
    names:
      'last inspection,inspected on,status date,date inspection,dernière inspection,date statut,fecha inspección,última inspección,fecha estado',
  },
];

/** A field that is added to the record is read by its label, as the export writes it. */
const FURTHER = furtherColumns(
  producers,
  KNOWN_BY_MANY_NAMES.map(({ key }) => key),
);

const FURTHER_NAMES: Record<string, string> = {
  language: 'langue,idioma',
  national_id: 'numéro identité,cni,documento identidad,cédula',
};

export const PRODUCER_COLUMNS: readonly Field[] = [
  ...KNOWN_BY_MANY_NAMES,
  ...FURTHER.map(([key, { label = key }]) => ({ key, label, names: FURTHER_NAMES[key] })),
  ARCHIVED,
];

function readFurther(read: RowReader, key: string, { kind, input: settable }: DeclaredColumn): unknown {
  if (kind === 'boolean') return read.yesNo(key);
  if (kind === 'day') return read.day(key);
  if (kind === 'integer' || kind === 'real') return read.number(key);
  // A file from elsewhere may use such a header for something else, as "Language" for a mother tongue.
  const text = read.text(key);
  if (!text || settable?.safeParse(text).success) return text;
  read.row.notes.push(msg('A value that its field does not take was left out.'));
  return undefined;
}

const GENDERS = vocabulary<Gender>({
  female: 'f,woman,w,femme,féminin,mujer,femenino,femenina',
  male: 'm,man,h,homme,masculin,hombre,masculino,varón',
  other: 'autre,otro,otra',
});

/** M is a man beside F, and a woman (mujer) beside H in Spanish. In French both M and H are men. */
function genderOf(read: RowReader): Gender | undefined {
  if (fold(read.text('gender') ?? '') !== 'm') return read.oneOf('gender', GENDERS);
  if (/^(sexe|genre)\b/.test(fold(read.header('gender')))) return 'male';
  const [hasF, hasH] = [read.columnHas('gender', /^f/i), read.columnHas('gender', /^h(ombre)?$/i)];
  if (hasH) return hasF ? read.blame('gender', 'cell_gender_ambiguous') : 'female';
  return hasF || !/sexo|genero/.test(fold(read.header('gender')))
    ? 'male'
    : read.blame('gender', 'cell_gender_ambiguous');
}

/** Beside a first name, "Nom" is the family name. Beside a family name, "Nombre" is the first. */
function nameOf(read: RowReader): string | undefined {
  const [whole, first, last] = [read.text('name'), read.text('first_name'), read.text('last_name')];
  const part = first ?? last ?? '';
  const isWhole =
    whole &&
    ((read.has('first_name') && read.has('last_name')) ||
      (whole !== part && ` ${whole} `.includes(` ${part} `)));
  return (isWhole ? whole : [first, whole, last].filter(Boolean).join(' ')).replace(/\s+/g, ' ') || undefined;
}

type ProducerFields = Partial<
  Record<'code' | 'name' | 'village' | 'region' | 'country' | 'group' | 'mobile_money' | 'card', string> &
    Record<'birth_year' | 'household_size', number> & { gender: Gender; consent: boolean }
>;

/** A program that took the number for a quantity has given it a fraction, and dropped any zero in front. */
function phoneNumberOf(read: RowReader): string | undefined {
  const given = read.code('mobile_money');
  // Registers say "none" in many ways, and that is no reason to refuse the producer.
  if (given && !mayBePhoneNumber(given)) {
    read.row.notes.push(msg('The phone number is not one, and was left out.'));
    return undefined;
  }
  const whole = /^(\d{6,})[.,]0$/.exec(given ?? '')?.[1];
  if (whole || read.isNumber('mobile_money'))
    read.row.notes.push(msg('The phone number was saved as a figure, so a zero in front may be lost.'));
  return whole ?? given;
}

/** The archive lists those who were erased under their aliases, for the sake of their purchases. */
export const isErasedIn = (read: RowReader): boolean =>
  isAlias(read.text('code') ?? '') &&
  read.text('name') === read.text('code') &&
  read.yesNo('archived') === true;

export function readFields(read: RowReader): ProducerFields {
  const birth_year = read.year('birth_year');
  if (birth_year && birth_year > new Date().getFullYear()) read.blame('birth_year', 'birth_year_in_future');
  const consent = isErasedIn(read) ? undefined : read.yesNo('consent');
  if (consent === false) read.blame('consent', 'consent_required');
  return {
    ...Object.fromEntries(FURTHER.map(([key, declared]) => [key, readFurther(read, key, declared)])),
    code: read.code('code'),
    name: nameOf(read),
    gender: genderOf(read),
    birth_year,
    village: read.text('village'),
    region: read.text('region'),
    country: read.oneOf('country', COUNTRIES),
    household_size: read.count('household_size'),
    group: read.text('group'),
    mobile_money: phoneNumberOf(read),
    // A card is kept as a scan of it would be, or the scan would not find it.
    card: cardNumber(read.code('card') ?? '') || undefined,
    consent,
  };
}

export function needColumns(columns: Columns): void {
  needColumn(columns, PRODUCER_COLUMNS, 'code');
  needColumn(columns, PRODUCER_COLUMNS, 'name', 'first_name', 'last_name');
}

export type ProducerRow = CheckedRow &
  ProducerFields & { status?: Status; standard?: string; inspected_on?: string };

/** A file's producers by themselves, apart from any organization. */
export async function readProducers(
  bytes: Uint8Array,
  fileName: string,
  spelling: Spelling & Opening = {},
): Promise<ProducerRow[]> {
  const sheet = await readSpreadsheet(bytes, fileName, PRODUCER_COLUMNS, spelling.sheet);
  const columns = columnsOf(sheet, PRODUCER_COLUMNS);
  needColumns(columns);
  spelling.onUnread?.(unreadIn(sheet, columns));
  const read = new RowReader(sheet, columns, spelling);
  const noRepeat = repeatGuard(read, 'code');
  return sheet.rows.map((row) => {
    const checked = read.start(row);
    const fields = readFields(read);
    if (!read.has('consent')) checked.notes.push(msg('To import this, state that consent is held.'));
    else if (!fields.consent && !isErasedIn(read)) read.blame('consent', 'consent_required');
    const standing = {
      status: read.oneOf('status', STATUSES),
      standard: read.text('standard'),
      inspected_on: read.day('inspected_on'),
    };
    // No organization's time zone is known here, so the day that is furthest ahead counts.
    if ((standing.inspected_on ?? '') > dayIn('Pacific/Kiritimati', new Date().toISOString()))
      read.blame('inspected_on', 'date_in_future');
    changeOf(read, producerCommands.create, { id: '00000000-0000-0000-0000-000000000000', ...fields });
    if (fields.code) noRepeat(fold(fields.code));
    return { ...fields, ...standing, ...checked };
  });
}
