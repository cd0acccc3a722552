import { setManyStandings } from '@trace/domain/certification/certificates';
import type { Standard, Standing, Status } from '@trace/domain/certification/records';
import { setStatus } from '@trace/domain/certification/set-status';
import { countsFrom, currentStandings, isGood, overallStatus } from '@trace/domain/certification/standings';
import { producerCommands } from '@trace/domain/producers/commands';
import { codeDigest } from '@trace/domain/producers/erasure';
import type { Gender } from '@trace/domain/producers/records';
import { fold, msg } from '@trace/domain/text';
import { readAmong } from '../files/stored.ts';
import { COUNTRIES } from '../plots/countries.ts';
import { PRODUCER_CODE_NAMES } from '../plots/read-plots.ts';
import { RowReader, vocabulary, type CheckedRow, type Spelling } from '../sheets/row-reader.ts';
import { guessColumns, type Columns, type Field, type Sheet } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { customColumns, customFieldsOf, readCustom } from './custom.ts';
import {
  changeOf,
  finder,
  grouped,
  nameKey,
  needColumn,
  repeatGuard,
  saveChanges,
  type Held,
  type Importer,
  type RowChange,
} from './importer.ts';
import { readNamedProducers, unpadded } from './named-producers.ts';

const FIELDS: readonly Field[] = [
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

const GENDERS = vocabulary<Gender>({
  female: 'f,woman,w,femme,féminin,mujer,femenino,femenina',
  male: 'm,man,h,homme,masculin,hombre,masculino,varón',
  other: 'autre,otro,otra',
});
const STATUSES = vocabulary<Status>({
  registered: 'enregistré,enregistrée,inscrit,registrado,registrada',
  in_conversion: 'en conversión,en transición',
  compliant: 'conforme',
  suspended: 'suspendu,suspendue,suspendido,suspendida',
  certified: 'certifié,certifiée,certificado,certificada',
});
const STANDING_REASON = 'Imported from a file';
const CONSENT_STATEMENT = 'The importer stated that the consent of this producer is held.';

/** Each applied standard once, across its versions. */
export const appliedStandards = ({ standards }: Held): Standard[] => [
  ...new Map(
    standards.filter(({ applied }) => applied).map((standard) => [standard.family_id, standard]),
  ).values(),
];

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

function readFields(read: RowReader) {
  const birth_year = read.year('birth_year');
  if (birth_year && birth_year > new Date().getFullYear()) read.blame('birth_year', 'birth_year_in_future');
  const consent = read.yesNo('consent');
  if (consent === false) read.blame('consent', 'consent_required');
  return {
    code: read.code('code'),
    name: nameOf(read),
    gender: genderOf(read),
    birth_year,
    village: read.text('village'),
    region: read.text('region'),
    country: read.oneOf('country', COUNTRIES),
    household_size: read.count('household_size'),
    group: read.text('group'),
    consent,
  };
}

function needColumns(columns: Columns): void {
  needColumn(columns, FIELDS, 'code');
  needColumn(columns, FIELDS, 'name', 'first_name', 'last_name');
}

export type ProducerRow = CheckedRow &
  ReturnType<typeof readFields> & { status?: Status; standard?: string; inspected_on?: string };

/** A file's producers by themselves, apart from any organization. */
export async function readProducers(
  bytes: Uint8Array,
  fileName: string,
  spelling: Spelling = {},
): Promise<ProducerRow[]> {
  const sheet: Sheet = await readSpreadsheet(bytes, fileName, FIELDS);
  const columns = guessColumns(sheet.headers, FIELDS);
  needColumns(columns);
  const read = new RowReader(sheet, columns, spelling);
  const noRepeat = repeatGuard(read, 'code');
  return sheet.rows.map((row) => {
    const checked = read.start(row);
    const fields = readFields(read);
    if (!read.has('consent')) checked.notes.push(msg('To import this, state that consent is held.'));
    else if (!fields.consent) read.blame('consent', 'consent_required');
    const standing = {
      status: read.oneOf('status', STATUSES),
      standard: read.text('standard'),
      inspected_on: read.day('inspected_on'),
    };
    changeOf(read, producerCommands.create, { id: '00000000-0000-0000-0000-000000000000', ...fields });
    if (fields.code) noRepeat(fold(fields.code));
    return { ...fields, ...standing, ...checked };
  });
}

/** A column named after a standard gives the standing under it. Failing those, the status column counts. */
function standingChanges(
  read: RowReader,
  standards: Standard[],
  chosenId: string | undefined,
  producer_id: string,
  history: Standing[],
): RowChange[] {
  const wanted = standards
    .map(({ family_id }) => ({
      standard_id: family_id as string | undefined,
      status: read.oneOf(`standing.${family_id}`, STATUSES),
    }))
    .filter(({ status }) => status);
  if (wanted.length === 0) {
    const name = read.text('standard');
    const standard_id = name
      ? (finder(standards, (standard) => standard.name)(name)?.family_id ??
        read.blame('standard', 'cell_names_nothing'))
      : chosenId;
    wanted.push({ standard_id, status: read.oneOf('status', STATUSES) });
  }
  return wanted.flatMap(({ standard_id, status }) => {
    if (!status) return [];
    const family = standard_id ?? null;
    const entry = currentStandings(history).find((standing) => standing.standard_id === family);
    const since = read.day('inspected_on');
    if (status === (standard_id ? entry?.status : overallStatus(history))) {
      // A file that came first without its dates can come again with them.
      const isUndated = entry && isGood(status) && !entry.inspection_id;
      if (!isUndated || !since || countsFrom(history, family, since) >= entry.decided_on) return [];
    }
    if (isGood(status) && !since)
      read.row.notes.push(msg('Without an inspection date, the status counts from today.'));
    const decision = { status, reason: STANDING_REASON };
    return standard_id
      ? changeOf(read, setManyStandings, {
          ...decision,
          standard_id,
          producers: [{ producer_id, inspected_on: since }],
        })
      : changeOf(read, setStatus, { ...decision, producer_id, since });
  });
}

export const producerImporter: Importer = {
  tables: ['custom_fields', 'standards', 'erasures'],
  fields: (held) => [
    ...FIELDS,
    ...appliedStandards(held).map(({ family_id, name }) => ({ key: `standing.${family_id}`, label: name })),
    ...customColumns(held, 'producers', FIELDS),
  ],
  open: readSpreadsheet,
  guess: ({ headers }, fields) => guessColumns(headers, fields),
  async referredTo({ sheet, columns, choices }, stored) {
    const read = new RowReader(sheet, columns, choices);
    const codes = read.eachRow(() => read.code('code'));
    const producers = await readNamedProducers(stored, codes);
    const ids = producers.map(({ id }) => id);
    return { producers, standings: await readAmong(stored, { table: 'standings' }, 'producer_id', ids) };
  },
  planner({ sheet, columns, held, choices, newId }) {
    needColumns(columns);
    const read = new RowReader(sheet, columns, choices);
    const noRepeat = repeatGuard(read, 'code');
    const byCode = finder(held.producers, ({ code }) => code);
    const byNumber = finder(held.producers, ({ code }) => unpadded(code));
    const histories = grouped(held.standings, ({ producer_id }) => producer_id);
    const [standards, customFields] = [appliedStandards(held), customFieldsOf(held, 'producers')];

    const erased = new Set(held.erasures.map(({ code_digest }) => code_digest));
    const orgId = held.erasures[0]?.org_id;

    return (row) => {
      const checked = read.start(row);
      const fields = readFields(read);
      const stored = byCode(fields.code);
      if (stored?.deleted_at) read.blame('code', 'archived');
      // Someone who was added under the code since then is a member like any other.
      const isMember = stored && nameKey(stored.name) === nameKey(fields.name);
      if (orgId && fields.code && !isMember && erased.has(codeDigest(orgId, fields.code)))
        read.blame('code', 'producer_erased');
      // A spreadsheet drops the zeros in front when it saves a file again, and the member must not double.
      const namesake = stored ? undefined : byNumber(unpadded(fields.code));
      if (namesake && nameKey(namesake.name) === nameKey(fields.name))
        read.blame('code', 'cell_code_is_number');
      const isStated = !stored && fields.consent === undefined;
      if (isStated && !choices.consent_held)
        read.blame('consent', read.has('consent') ? 'consent_required' : 'consent_not_stated');
      const id = stored?.id ?? newId();
      const saved = {
        ...fields,
        code: stored?.code ?? fields.code,
        custom: readCustom(read, customFields),
        ...(isStated && { consent: true, consent_basis: CONSENT_STATEMENT }),
      };
      const changes = [
        ...saveChanges(read, producerCommands, id, saved, stored),
        ...standingChanges(read, standards, choices.standard_id, id, histories.get(id) ?? []),
      ];
      if (fields.code) noRepeat(fold(fields.code));
      return {
        ...checked,
        title: fields.name ?? '',
        summary: [fields.code, fields.village, fields.region, fields.birth_year?.toString()],
        isNew: !stored,
        changes,
      };
    };
  },
};
