import type { CatalogueEntry } from '@trace/domain/certification/reports';
import { applyStandard, createStandard } from '@trace/domain/certification/standards';
import BookCheck from 'lucide-react-native/icons/book-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useDevice, useSyncNow } from '~/data/device';
import { useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card, Item, NoItems } from '~/ui/card';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge } from '~/ui/status';
import { CUSTODY_LABELS, STANDARD_LOOKS } from '../labels';
import { titleOf, useStandards } from '../queries';
import { NewStandardDialog } from './standard-dialogs';

function Catalogue({ held }: { held: Set<string> }): ReactNode {
  const [device, syncNow] = [useDevice(), useSyncNow()];
  const apply = (standard_id: string): Promise<boolean> =>
    tryAction(() => device.run(applyStandard, { standard_id }).then(syncNow));
  return (
    <Online query={useOnline<{ items: CatalogueEntry[] }>('/api/catalogue')}>
      {({ items }) => {
        const offered = items.filter(({ id }) => !held.has(id));
        return (
          <Card list title={t('Catalogue')}>
            {offered.map((entry) => (
              <Item
                key={entry.id}
                title={titleOf(entry)}
                detail={dotted(
                  entry.owner,
                  plural(entry.requirements, '{{count}} requirement', '{{count}} requirements'),
                  t(CUSTODY_LABELS[entry.custody]),
                )}
                trailing={<Button label={t('Apply')} onPress={() => apply(entry.id)} />}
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

export function StandardsScreen(): ReactNode {
  const { can, org } = useWorkplace();
  const [isAdding, setAdding] = useState(false);
  const held = useStandards()?.filter(({ applied, owner_org_id }) => applied || owner_org_id === org.id);
  return (
    <Screen
      title={t('Standards')}
      primary={
        can(createStandard) && { label: t('New standard'), icon: Plus, onPress: () => setAdding(true) }
      }
    >
      <Card list title={t('Your standards')}>
        {held?.map((standard) => (
          <Item
            key={standard.id}
            icon={BookCheck}
            title={titleOf(standard)}
            detail={dotted(
              standard.owner_org_id === org.id ? t('Written by you') : t('From the catalogue'),
              t(CUSTODY_LABELS[standard.custody]),
            )}
            trailing={<Badge {...STANDARD_LOOKS[standard.state]} />}
            href={`/standards/${standard.id}`}
          />
        ))}
        {held?.length === 0 && (
          <NoItems>{t('No standards yet. An admin can apply one from the catalogue, or write one.')}</NoItems>
        )}
      </Card>
      {held && can(applyStandard) && <Catalogue held={new Set(held.map(({ id }) => id))} />}
      {isAdding && <NewStandardDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
