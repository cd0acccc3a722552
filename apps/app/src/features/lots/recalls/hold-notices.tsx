import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

export function HoldNotices({ recallIds }: { recallIds: string[] }): ReactNode {
  const recalls = useLocal(['holds', recallIds], (db) =>
    db.selectFrom('recalls').select(['id', 'notice']).where('id', 'in', recallIds).execute(),
  );
  return recalls?.map(({ id, notice }) => (
    <Notice
      key={id}
      tone="bad"
      title={t('On hold under a recall')}
      action={{ label: t('Open the recall'), href: `/recalls/${id}` }}
    >
      {notice}
    </Notice>
  ));
}

/** The recalls that hold any of the organization's stock, or goods on their way to it. */
export function ActiveHolds(): ReactNode {
  const held = useLocal(['active holds'], async (db) => {
    if (!(await db.selectFrom('recalls').select('id').limit(1).executeTakeFirst())) return [];
    const stock = await db
      .selectFrom('lots')
      .select('hold_ids')
      .distinct()
      .where('remaining_g', '>', 0)
      .execute();
    const coming = await db
      .selectFrom('shipments')
      .select('hold_ids')
      .distinct()
      .where('state', '=', 'sent')
      .where('direction', '=', 'in')
      .execute();
    return [...new Set([...stock, ...coming].flatMap(({ hold_ids }) => hold_ids))];
  });
  return held?.length ? <HoldNotices recallIds={held} /> : null;
}
