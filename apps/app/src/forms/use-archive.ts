import type { Command } from '@trace/domain/engine/command';
import type { RecordType } from '@trace/domain/engine/record-type';
import { sql } from 'kysely';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { confirm, tryAction } from '~/ui/overlays';

/** The action that archives a record after asking, or `false` where it does not apply. */
export function useArchive(
  command: Command,
  record: { id: string; deleted_at: string | null } | undefined,
  name: string,
  onDone?: () => void,
): Action | false {
  const device = useDevice();
  const { can } = useWorkplace();
  if (!record || record.deleted_at || !can(command)) return false;
  const { id } = record;
  async function archive(): Promise<void> {
    const question = {
      title: t('Archive {{name}}?', { name }),
      text: t('It leaves the lists, and stays in the history of what it was part of. You can restore it.'),
      yes: t('Archive'),
      destructive: true,
    };
    // The name may be words such as “this visit”, which here begin a sentence.
    const done = t('{{name}} is archived.', { name }).replace(/^./, (first) => first.toUpperCase());
    if ((await confirm(question)) && (await tryAction(() => device.run(command, { id }), done))) onDone?.();
  }
  return { label: t('Archive'), icon: Archive, destructive: true, onPress: archive };
}

/** The action that brings an archived record back, or `false` where it does not apply. */
export function useRestore(
  command: Command,
  record: { id: string; deleted_at: string | null } | false,
  name: string,
): Action | false {
  const device = useDevice();
  const { can } = useWorkplace();
  if (!record || !record.deleted_at || !can(command)) return false;
  const restore = (): Promise<boolean> =>
    tryAction(() => device.run(command, { id: record.id }), t('{{name}} is restored.', { name }));
  return { label: t('Restore'), icon: ArchiveRestore, onPress: restore };
}

/** A list's way to its archived records, while there are any. `parent` keeps to those of one project, standard or lot. */
export function useArchivedLink(
  record: RecordType | undefined,
  parent?: [column: string, id: string],
): Action | false {
  const { reads } = useWorkplace();
  const isAny = useLocal(['any archived', record?.name, parent], async (db) => {
    if (!record) return false;
    const { rows } = await sql`select 1 from ${sql.table(record.name)}
      where deleted_at is not null ${parent ? sql`and ${sql.ref(parent[0])} = ${parent[1]}` : sql``} limit 1`.execute(
      db,
    );
    return rows.length > 0;
  });
  if (!record || !isAny || !reads(record)) return false;
  return {
    label: t('Archived'),
    icon: ArchiveRestore,
    href: `/archived/${record.name}${parent ? `?of=${parent[1]}` : ''}`,
  };
}
