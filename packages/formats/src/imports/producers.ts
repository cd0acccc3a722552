import { producerCommands } from '@trace/domain/farms/producers/commands';
import { idOfSubject } from '@trace/domain/inspections/subjects';
import { withdrawConsent } from '@trace/domain/modules';
import { codeDigest } from '@trace/domain/privacy/erasure';
import { fold, msg, searchKey } from '@trace/domain/values/text';
import { grouped, readAmong } from '../files/stored.ts';
import { RowReader } from '../sheets/row-reader.ts';
import { columnsOf } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { repeatGuard, saveChanges } from './changes.ts';
import { customColumns, customFieldsOf, readCustom } from './custom.ts';
import type { Importer, RowChange } from './importer.ts';
import { readNamedProducers, unpadded } from './named-producers.ts';
import { finder, nameKey, hasANameInCommon } from './names.ts';
import { isErasedIn, needColumns, PRODUCER_COLUMNS, readFields } from './read-producers.ts';
import { appliedStandards, historyFields, standingChanges } from './standings.ts';

const CONSENT_STATEMENT = 'The importer stated that the consent of this producer is held.';

/** A spreadsheet that saves a phone number again drops its plus or zeros, and the money would go astray. */
const hasLostItsStart = (given: string | undefined, stored: string | null | undefined): boolean =>
  given === stored?.replace(/^[+0]+/, '');

const ERASED_STATEMENT = 'Erased where the file came from, and added only for their purchases.';

/** An id whose alias is this one, so that the code still names the producer once they are erased here too. */
const idWithAlias = (alias: string, id: string): string =>
  alias.slice(1, 9) + id.slice(8, -4) + alias.slice(9);

const leavingOf = (id: string, isErased: boolean): RowChange =>
  isErased
    ? { type: withdrawConsent.type, data: { producer_id: id } }
    : { type: producerCommands.archive.type, data: { id } };

export const producerImporter: Importer = {
  tables: ['custom_fields', 'standards', 'erasures'],
  fields: (held) => [
    ...PRODUCER_COLUMNS,
    ...appliedStandards(held).map(({ family_id, name }) => ({ key: `standing.${family_id}`, label: name })),
    ...historyFields(held),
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
  planner({ sheet, columns, held, choices, newId, decided }) {
    needColumns(columns);
    const read = new RowReader(sheet, columns, choices);
    const [noRepeat, noSharedCard] = [repeatGuard(read, 'code'), repeatGuard(read, 'card')];
    const byCode = finder(held.producers, ({ code }) => code);
    const byNumber = finder(held.producers, ({ code }) => unpadded(code));
    const histories = grouped(held.standings, idOfSubject);
    const [standards, customFields] = [appliedStandards(held), customFieldsOf(held, 'producers')];

    const erased = new Set(held.erasures.map(({ code_digest }) => code_digest));
    const orgId = held.erasures[0]?.org_id;

    return (row) => {
      const checked = read.start(row);
      const fields = readFields(read);
      const stored = byCode(fields.code);
      const [isArchived, isErased] = [read.yesNo('archived'), isErasedIn(read)];
      if (stored?.deleted_at && !isArchived) read.blame('code', 'archived');
      if (stored && !stored.deleted_at && isArchived)
        checked.notes.push(msg('The file has this as archived. Here it stays in use.'));
      // An erased member's code is refused, unless the row is of someone who has been given that code since.
      const isMember = stored && nameKey(stored.name) === nameKey(fields.name);
      if (orgId && fields.code && !isMember && erased.has(codeDigest(orgId, fields.code)))
        read.blame('code', 'producer_erased');
      // A spreadsheet drops the zeros in front when it saves a file again, and the member must not double.
      const namesake = stored ? undefined : byNumber(unpadded(fields.code));
      if (namesake && nameKey(namesake.name) === nameKey(fields.name))
        read.blame('code', 'cell_code_is_number');
      // A code column that has slipped by a row would put each member's name and number on another's account.
      const isStranger =
        stored?.consent &&
        fields.name &&
        checked.problems.length === 0 &&
        !hasANameInCommon(stored.name, fields.name);
      if (isStranger && (decided?.[row.line] ?? choices.similar) !== 'replace')
        read.blame('name', 'producer_differs');
      const isStated = !stored && fields.consent === undefined;
      if (isStated && !isErased && !choices.consent_held)
        read.blame('consent', read.has('consent') ? 'consent_required' : 'consent_not_stated');
      const id = stored?.id ?? (isErased ? idWithAlias(fields.code ?? '', newId()) : newId());
      const saved = {
        ...fields,
        code: stored?.code ?? fields.code,
        // A section answers to any spelling of its name.
        group:
          stored?.group && searchKey(stored.group) === searchKey(fields.group ?? '')
            ? undefined
            : fields.group,
        mobile_money: hasLostItsStart(fields.mobile_money, stored?.mobile_money)
          ? undefined
          : fields.mobile_money,
        custom: readCustom(read, customFields),
        ...(isStated && { consent: true, consent_basis: isErased ? ERASED_STATEMENT : CONSENT_STATEMENT }),
      };
      const changes = stored?.deleted_at
        ? []
        : [
            ...saveChanges(read, producerCommands, id, saved, stored),
            ...standingChanges(read, standards, choices.standard_id, id, histories.get(id) ?? []),
            ...(isArchived && !stored ? [leavingOf(id, isErased)] : []),
          ];
      if (fields.code) noRepeat(fold(fields.code));
      if (fields.card && !isArchived) noSharedCard(fields.card);
      return {
        ...checked,
        title: fields.name ?? '',
        summary: [fields.code, fields.village, fields.region, fields.birth_year?.toString()],
        isNew: !stored,
        record_id: id,
        producer_id: id,
        changes,
      };
    };
  },
};
