import type { ImportKind } from '@trace/domain/imports/kinds';
import type { Import } from '@trace/domain/imports/records';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { dotted, formatMoment } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { IMPORTS } from './kinds';
import { readImports } from './queries';

/** Some roles read no file's name. */
export const nameOf = ({ file_name, kind }: Import): string => file_name || t(IMPORTS[kind].title);

export function PastImports({ kind }: { kind?: ImportKind }): ReactNode {
  const all = useLocal(['imports', kind], (db) => readImports(db, { kind }));
  const listing = useListed(all ?? undefined, 5);
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Earlier imports')}
      listing={listing}
      empty=""
      item={(row) => ({
        title: nameOf(row),
        detail: [
          dotted(!kind && t(IMPORTS[row.kind].noun), formatMoment(row.created_at), row.author),
          t('{{added}} added, {{updated}} updated, {{unchanged}} unchanged.', {
            added: row.added,
            updated: row.updated,
            unchanged: row.unchanged,
          }),
        ].join('\n'),
        trailing: row.undone_at && (
          <Badge
            icon={Undo2}
            tone={row.kept > 0 ? 'warn' : 'neutral'}
            label={row.kept > 0 ? msg('Partly undone') : msg('Undone')}
          />
        ),
        href: `/imports/${row.id}`,
      })}
    />
  );
}
