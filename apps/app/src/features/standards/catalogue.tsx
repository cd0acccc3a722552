import type { UseQueryResult } from '@tanstack/react-query';
import type { CatalogueEntry } from '@trace/domain/standards/catalogue';
import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item, NoItems } from '~/ui/item';
import { Online } from '~/ui/states';
import { useHeldStandards } from './held-standards';
import { CUSTODY_LABELS } from './labels';
import { titleOf } from './queries';

export const useCatalogue = (enabled = true): UseQueryResult<{ items: CatalogueEntry[] }> =>
  useOnline('/api/catalogue', { enabled });

/** The published standards that the organization does not apply yet. */
export function Catalogue(): ReactNode {
  const held = useHeldStandards();
  return (
    <Online query={useCatalogue()}>
      {({ items }) => {
        const offered = items.filter((entry) => held?.every(({ id }) => id !== entry.id));
        return (
          <Card list title={t('Catalogue')}>
            {offered.map((entry) => (
              <Item
                key={entry.id}
                icon={Library}
                title={titleOf(entry)}
                detail={dotted(
                  entry.owner,
                  plural(entry.requirements, '{{count}} requirement', '{{count}} requirements'),
                  t(CUSTODY_LABELS[entry.custody]),
                )}
                href={`/standards/${entry.id}`}
              />
            ))}
            {offered.length === 0 && (
              <NoItems>{t('Standards that standard bodies publish appear here, ready to apply.')}</NoItems>
            )}
          </Card>
        );
      }}
    </Online>
  );
}
