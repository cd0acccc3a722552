import { commodityCommands, facilityCommands } from '@trace/domain/organizations/commands';
import { producerCommands } from '@trace/domain/producers/commands';
import Sprout from 'lucide-react-native/icons/sprout';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';

/** What an empty organization needs before its first lot. */
export function SetupPrompts(): ReactNode {
  const { org, can, hasFarms, facilities, commodities } = useWorkplace();
  const anyProducer = useLocal(['any producer'], (db) =>
    db.selectFrom('producers').select('id').limit(1).executeTakeFirst(),
  );
  if (org.type === 'auditor' || org.type === 'standard_body') return null;
  const prompts = [
    facilities.length === 0 &&
      can(facilityCommands.create) && {
        icon: Warehouse,
        title: t('Add first facility'),
        detail: t('A collection point, warehouse or plant'),
        href: '/settings/facilities?edit=new',
      },
    commodities.length === 0 &&
      can(commodityCommands.create) && {
        icon: Sprout,
        title: t('Add first commodity'),
        detail: t('The crop or product that you handle'),
        href: '/settings/commodities?edit=new',
      },
    anyProducer === null &&
      hasFarms &&
      can(producerCommands.create) && {
        icon: UserPlus,
        title: t('Add first producer'),
        detail: t('A farmer whom you buy from'),
        href: '/producers/new',
      },
  ].filter((prompt) => prompt !== false);
  if (prompts.length === 0) return null;
  return (
    <Card list title={t('Get started')}>
      {prompts.map((prompt) => (
        <Item key={prompt.href} {...prompt} />
      ))}
    </Card>
  );
}
