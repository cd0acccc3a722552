import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isRefusalCode, type Problem } from '@trace/domain/engine/refusals';
import { undoerRoles } from '@trace/domain/imports/commands';
import { importRows, type Import, type ImportRow } from '@trace/domain/imports/records';
import { MEDIA_TYPES } from '@trace/formats/grids/kinds';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatMoment, formatNumber } from '~/i18n/format';
import { msg, plural, sayProblem, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge, Notice, type StatusLook } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { IMPORTS } from './kinds';
import { nameOf } from './past-imports';
import { readImports, type SignedImport } from './queries';
import { EFFECT_LOOKS, placeOf, sayDifferences } from './row-words';
import { UndoDialog } from './undo-dialog';

const UNDO_LOOKS: Record<'undone' | 'kept', StatusLook> = {
  undone: { label: msg('Undone'), tone: 'neutral', icon: Undo2 },
  kept: { label: msg('Stays'), tone: 'warn', icon: Lock },
};
const FILTERS = {
  added: 'effect=added',
  updated: 'effect=updated',
  refused: 'effect=refused',
  kept: 'undo=kept',
};
const PAGE_ROWS = 50;

/** The details of a refusal may tell of the row, so only its code is kept. */
const sayRefusal = (code: string): string =>
  isRefusalCode(code) ? sayProblem({ code, details: new Proxy({}, { get: () => '…' }) }) : code;

/** Its first few cells, without a boundary or what its title says already. */
const briefOf = ({ cells, title }: ImportRow): string[] =>
  (cells ?? [])
    .map(String)
    .filter((cell) => cell && cell !== title && cell.length < 40)
    .slice(0, 5);

/** The rows of a past import. They are read from the server, so that no phone has to store them. */
function SavedRows({ record }: { record: Import }): ReactNode {
  const { api } = useDevice();
  const workplace = useWorkplace();
  const tabs = (['kept', 'added', 'updated', 'refused'] as const).filter((name) => record[name] > 0);
  const [tab = tabs[0] ?? 'added', setTab] = useState<keyof typeof FILTERS>();
  const [pages, setPages] = useState(1);
  const query = useQuery({
    queryKey: ['online', 'import rows', record.id, record.version, tab, pages],
    placeholderData: keepPreviousData,
    async queryFn() {
      const path = `/api/import_rows?import_id=${record.id}&${FILTERS[tab]}&limit=${PAGE_ROWS}`;
      const rows: ImportRow[] = [];
      for (let page = 0; rows.length === page * PAGE_ROWS && page < pages; page++)
        rows.push(...(await api.get<{ items: ImportRow[] }>(`${path}&after=${rows.at(-1)?.id ?? ''}`)).items);
      return rows;
    },
  });
  const looks = { ...EFFECT_LOOKS, ...UNDO_LOOKS };
  return (
    <>
      <Tabs
        value={tab}
        onChange={(name) => (setTab(name), setPages(1))}
        options={tabs.map((value) => ({
          value,
          label: dotted(t(looks[value].label), formatNumber(record[value])),
        }))}
      />
      <Online query={query}>
        {(rows) => (
          <RowsCard
            listing={{ rows, total: rows.length && record[tab], showMore: () => setPages(pages + 1) }}
            empty={t('The rows show here once this import has been synced.')}
            item={(row) => ({
              title: row.title ?? placeOf(row),
              detail: [
                row.title && dotted(placeOf(row), ...briefOf(row)),
                ...sayDifferences(record.kind, row.differences ?? [], workplace),
                ...row.refusals.map(sayRefusal),
                row.kept_because && sayProblem(row.kept_because as Problem),
              ]
                .filter(Boolean)
                .join('\n'),
              trailing: <Badge {...looks[row.undo ?? row.effect]} />,
              href: row.producer_id && row.undo !== 'undone' ? `/producers/${row.producer_id}` : undefined,
            })}
          />
        )}
      </Online>
    </>
  );
}

function ImportRecord({ record }: { record: SignedImport }): ReactNode {
  const { api } = useDevice();
  const { can, reads } = useWorkplace();
  const [isUndoing, setUndoing] = useState(false);
  const { id, kind, undone_at, kept } = record;
  const isUndoable = record.added + record.updated > 0 && (!undone_at || kept > 0);
  async function download(): Promise<void> {
    const name = `${nameOf(record).replace(/\.\w+$/, '')}.csv`;
    await saveFile(name, await api.download(`/api/imports/${id}/file.csv`), MEDIA_TYPES.csv);
  }
  return (
    <Screen
      kind="narrow"
      title={nameOf(record)}
      subtitle={t(IMPORTS[kind].noun)}
      back="/settings/files"
      actions={[
        isUndoable &&
          can({ roles: undoerRoles(kind) }) && {
            label: t('Undo import'),
            icon: Undo2,
            onPress: () => setUndoing(true),
          },
        reads(importRows) && {
          label: t('Download saved rows'),
          icon: Download,
          onPress: () => tryAction(download),
        },
      ]}
    >
      {undone_at && (
        <Notice
          tone={kept > 0 ? 'warn' : 'info'}
          title={dotted(t('Undone'), formatMoment(undone_at), record.undoer)}
        >
          {kept > 0
            ? plural(
                kept,
                '{{count}} row stays, since later work rests on it. Take that work back and undo again, or correct it by hand.',
                '{{count}} rows stay, since later work rests on them. Take that work back and undo again, or correct them by hand.',
              )
            : t('Every row was taken back. A corrected file can be imported now.')}
        </Notice>
      )}
      <Card>
        <Facts
          facts={[
            [t('Imported on'), formatMoment(record.created_at)],
            [t('Imported by'), record.author],
            ...(['added', 'updated', 'unchanged', 'refused'] as const).map(
              (effect) => [t(EFFECT_LOOKS[effect].label), formatNumber(record[effect])] as const,
            ),
          ]}
        />
      </Card>
      {reads(importRows) && <SavedRows key={undone_at} record={record} />}
      {isUndoing && <UndoDialog record={record} onClose={() => setUndoing(false)} />}
    </Screen>
  );
}

export function ImportRecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useLocal(['import', id], async (db) => (await readImports(db, { id }))[0] ?? null);
  return (
    <Found record={record} back="/settings/files">
      {(found) => <ImportRecord record={found} />}
    </Found>
  );
}
