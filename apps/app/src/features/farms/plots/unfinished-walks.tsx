import type { LocalDb } from '@trace/device/storage/tables';
import { positionsOf, type PlotGeometry } from '@trace/domain/farms/plots/geometry';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item, type ItemProps } from '~/ui/item';

const PREFIX = 'plot ';

/**
 * The name of a plot editor's draft. There is one for each plot that is edited, one for each producer who is
 * getting a new plot, and one for a new plot without a producer.
 */
export const plotDraftName = (plotOrProducerId = ''): string => PREFIX + plotOrProducerId;

async function readUnfinished(db: LocalDb): Promise<(ItemProps & { href: string })[]> {
  const drafts = await db.selectFrom('drafts').selectAll().where('name', 'like', `${PREFIX}%`).execute();
  const items = [];
  for (const { name, data } of drafts) {
    const points = data.geometry ? positionsOf(data.geometry as PlotGeometry).length : 0;
    if (points === 0) continue;
    const id = name.slice(PREFIX.length);
    const plot = await db
      .selectFrom('plots')
      .select(['ref', 'producer_id'])
      .where('id', '=', id)
      .executeTakeFirst();
    const producer = await db
      .selectFrom('producers')
      .select('name')
      .where('id', '=', (data.producer_id as string | undefined) ?? plot?.producer_id ?? id)
      .executeTakeFirst();
    items.push({
      title: producer?.name || t('New plot'),
      detail: dotted(plot?.ref, plural(points, '{{count}} point', '{{count}} points')),
      href: `/plots/editor${id && `?${plot ? 'id' : 'producer'}=${id}`}`,
    });
  }
  return items;
}

/** A boundary that is not saved is in no list and is never sent, so Home keeps it in sight. */
export function UnfinishedWalks(): ReactNode {
  const walks = useLocal(['unfinished walks'], readUnfinished);
  if (!walks?.length) return null;
  return (
    <Card list title={t('Plots not saved yet')}>
      {walks.map((walk) => (
        <Item key={walk.href} icon={Footprints} {...walk} />
      ))}
    </Card>
  );
}
