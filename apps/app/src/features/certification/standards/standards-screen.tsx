import type { CatalogueEntry } from '@trace/domain/certification/reports';
import { applyStandard, createStandard } from '@trace/domain/certification/standards';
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
import { CUSTODY_LABELS } from '../labels';
import { titleOf } from '../queries';
import { HeldStandards, useHeldStandards } from './held-standards';
import { NewStandardDialog } from './standard-dialogs';

function Catalogue(): ReactNode {
  const [device, syncNow, held] = [useDevice(), useSyncNow(), useHeldStandards()];
  const apply = (standard_id: string): Promise<boolean> =>
    tryAction(() => device.run(applyStandard, { standard_id }).then(syncNow));
  return (
    <Online query={useOnline<{ items: CatalogueEntry[] }>('/api/catalogue')}>
      {({ items }) => {
        const offered = items.filter((entry) => held?.every(({ id }) => id !== entry.id));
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
  const [{ can, org }, [isAdding, setAdding]] = [useWorkplace(), useState(false)];
  return (
    <Screen
      title={t('Standards')}
      primary={
        can(createStandard) && { label: t('New standard'), icon: Plus, onPress: () => setAdding(true) }
      }
    >
      <HeldStandards />
      {can(applyStandard) && org.type !== 'standard_body' && <Catalogue />}
      {isAdding && <NewStandardDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}
