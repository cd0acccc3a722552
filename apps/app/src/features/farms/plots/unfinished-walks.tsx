import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { PREFIX, readUnfinished } from './queries';

/**
 * The name of a plot editor's draft. There is one for each plot that is edited, one for each producer who is
 * getting a new plot, and one for a new plot without a producer.
 */
export const plotDraftName = (plotOrProducerId = ''): string => PREFIX + plotOrProducerId;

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
