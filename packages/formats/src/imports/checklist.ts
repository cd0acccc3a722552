import { refuse } from '@trace/domain/engine/refusals';
import { requirementCommands } from '@trace/domain/standards/requirements';
import { msg } from '@trace/domain/values/text';
import { isLive, readAmong } from '../files/stored.ts';
import { RowReader } from '../sheets/row-reader.ts';
import { columnsOf, type Field } from '../sheets/sheet.ts';
import { readSpreadsheet } from '../sheets/spreadsheet.ts';
import { repeatGuard, saveChanges } from './changes.ts';
import { needColumn, type Importer } from './importer.ts';

const FIELDS: Field[] = [
  { key: 'code', label: msg('Code'), names: 'ref,reference,number,no,n°,id,numéro,código,número' },
  {
    key: 'text',
    label: msg('Requirement'),
    names:
      'text,question,criterion,description,exigence,critère,texte,requisito,criterio,pregunta,texto,descripción',
  },
  { key: 'critical', label: msg('Critical'), names: 'mandatory,critique,obligatoire,crítico,obligatorio' },
  { key: 'level', label: msg('Level'), names: 'niveau,nivel' },
  { key: 'chapter', label: msg('Chapter'), names: 'topic,theme,chapitre,thème,capítulo,tema' },
  { key: 'guidance', label: msg('Guidance'), names: 'hint,help,conseils,aide,orientación,ayuda' },
];

export const checklistImporter: Importer = {
  tables: ['standards'],
  fields: () => FIELDS,
  open: readSpreadsheet,
  guess: columnsOf,
  referredTo: async ({ choices }, stored) => ({
    requirements: await readAmong(stored, { table: 'requirements' }, 'standard_id', [choices.standard_id]),
  }),
  planner({ sheet, columns, held, choices, newId }) {
    for (const key of ['code', 'text']) needColumn(columns, FIELDS, key);
    const { standard_id } = choices;
    if (!held.standards.some(({ id }) => id === standard_id)) refuse('not_found', { field: 'standard_id' });
    const read = new RowReader(sheet, columns, choices);
    const noRepeat = repeatGuard(read, 'code');
    const byCode = new Map(
      held.requirements
        .filter((item) => isLive(item) && item.standard_id === standard_id)
        .map((item) => [item.code, item]),
    );
    return (row) => {
      const checked = read.start(row);
      const fields = {
        standard_id,
        code: read.code('code'),
        text: read.text('text'),
        critical: read.yesNo('critical'),
        level: read.count('level'),
        chapter: read.text('chapter'),
        guidance: read.text('guidance'),
      };
      const stored = byCode.get(fields.code ?? '');
      const record_id = stored?.id ?? newId();
      const changes = saveChanges(read, requirementCommands, record_id, fields, stored);
      if (fields.code) noRepeat(fields.code);
      return {
        ...checked,
        title: fields.code ?? '',
        summary: [fields.text],
        isNew: !stored,
        record_id,
        changes,
      };
    };
  },
};
