import { producerCommands } from '@trace/domain/farms/producers/commands';
import { codeDigest } from '@trace/domain/privacy/erasure';
import { fold } from '@trace/domain/values/text';
import { grouped, readAmong } from '../files/stored.ts';
import { RowReader } from '../sheets/row-reader.ts';
import { columnsOf } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { repeatGuard, saveChanges } from './changes.ts';
import { customColumns, customFieldsOf, readCustom } from './custom.ts';
import type { Importer } from './importer.ts';
import { readNamedProducers, unpadded } from './named-producers.ts';
import { finder, nameKey } from './names.ts';
import { needColumns, PRODUCER_COLUMNS, readFields } from './read-producers.ts';
import { appliedStandards, standingChanges } from './standings.ts';

const CONSENT_STATEMENT = 'The importer stated that the consent of this producer is held.';

/** A spreadsheet that saves a phone number again drops its plus or zeros, and the money would go astray. */
const hasLostItsStart = (given: string | undefined, stored: string | null | undefined): boolean =>
  given === stored?.replace(/^[+0]+/, '');

export const producerImporter: Importer = {
  tables: ['custom_fields', 'standards', 'erasures'],
  fields: (held) => [
    ...PRODUCER_COLUMNS,
    ...appliedStandards(held).map(({ family_id, name }) => ({ key: `standing.${family_id}`, label: name })),
    ...customColumns(held, 'producers', PRODUCER_COLUMNS),
  ],
  open: readSpreadsheet,
  guess: columnsOf,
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
        mobile_money: hasLostItsStart(fields.mobile_money, stored?.mobile_money)
          ? undefined
          : fields.mobile_money,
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
