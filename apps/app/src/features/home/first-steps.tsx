import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import { addPartner } from '@trace/domain/base/organizations/partners';
import { userCommands } from '@trace/domain/base/organizations/users';
import { seasonCommands } from '@trace/domain/base/seasons/commands';
import { recordPurchase } from '@trace/domain/buying/purchase';
import { intakeLot } from '@trace/domain/exchange/intake';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { priceCommands } from '@trace/domain/money/prices';
import { createInvitation } from '@trace/domain/suppliers/invitations';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Scale from 'lucide-react-native/icons/scale';
import Sprout from 'lucide-react-native/icons/sprout';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { remember, useWorkplace } from '~/data/workplace';
import { CommodityEditor } from '~/features/base/commodity-editor';
import { FacilityEditor } from '~/features/base/facility-editor';
import { PresetDialog } from '~/features/processing/preset-dialog';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Icon } from '~/ui/icon';
import { Item, type ItemProps } from '~/ui/item';
import { Column } from '~/ui/layout';
import { Meter, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { readHas, type Has } from './queries';

/** The way from an empty organization to its first traced lot, as far as the user's roles go. */
function ToFirstLot({ has }: { has: Has }): ReactNode {
  const { can, hasFarms, facilities, commodities } = useWorkplace();
  const [adding, setAdding] = useState<'facility' | 'commodity' | 'preset'>();
  const close = (): void => setAdding(undefined);
  const steps: (ItemProps & { isDone: boolean })[] = [
    can(facilityCommands.create) && {
      isDone: facilities.length > 0,
      icon: Warehouse,
      title: t('Add first facility'),
      detail: facilities[0]?.name ?? t('A collection point, warehouse or plant'),
      onPress: () => setAdding('facility'),
    },
    can(commodityCommands.create) && {
      isDone: commodities.length > 0,
      icon: Sprout,
      title: t('Add first commodity'),
      detail: commodities[0]?.name ?? t('The crop or product that you handle'),
      onPress: () => setAdding('commodity'),
    },
    hasFarms &&
      can(producerCommands.create) && {
        isDone: Boolean(has.producer),
        icon: UserPlus,
        title: t('Add first producer'),
        detail: t('A farmer whom you buy from'),
        href: '/producers/new',
      },
    hasFarms &&
      can(recordPurchase) && {
        isDone: false,
        icon: Scale,
        title: t('Record first purchase'),
        detail: t('It becomes a lot, with a label and a trace'),
        href: '/purchases/new',
      },
    !hasFarms &&
      can(createInvitation) && {
        isDone: Boolean(has.supplier),
        icon: Handshake,
        title: t('Invite a supplier'),
        detail: t('Send a link, and they join or send their plots'),
        href: '/suppliers',
      },
    !hasFarms &&
      can(intakeLot) && {
        isDone: false,
        icon: PackagePlus,
        title: t('Take in first goods'),
        detail: t('They become a lot, with a label and a trace'),
        href: '/stock/intake',
      },
  ].filter((step) => step !== false);
  const done = steps.filter(({ isDone }) => isDone).length;
  return (
    <>
      {facilities.length === 0 && !can(facilityCommands.create) && (
        <Notice>{t('Work with lots starts once an admin has added a facility.')}</Notice>
      )}
      {done < steps.length && (
        <Card list title={t('Get started')}>
          <Column gap={8} style={{ padding: 16 }}>
            <Text color="muted">
              {t('Steps to your first traced lot: {{done}} of {{total}} done', { done, total: steps.length })}
            </Text>
            <Meter share={done / steps.length} />
          </Column>
          {steps.map(({ isDone, ...step }) =>
            isDone ? (
              <Item
                key={step.title}
                icon={CircleCheck}
                title={step.title}
                detail={step.detail}
                trailing={<Text variant="small">{t('Done')}</Text>}
              />
            ) : (
              <Item key={step.title} {...step} trailing={<Icon glyph={ChevronRight} size={18} />} />
            ),
          )}
          {commodities.length === 0 && can(commodityCommands.create) && (
            <Button
              kind="quiet"
              label={t('Start from a crop')}
              icon={Sprout}
              onPress={() => setAdding('preset')}
            />
          )}
        </Card>
      )}
      {adding === 'preset' && <PresetDialog onClose={close} />}
      {adding === 'facility' && <FacilityEditor onClose={close} />}
      {adding === 'commodity' && <CommodityEditor onClose={close} />}
    </>
  );
}

/** What a season needs besides. None of it is required, so it can be put away. */
function NextSteps({ has }: { has: Has }): ReactNode {
  const device = useDevice();
  const { can, hasFarms, remembered } = useWorkplace();
  const steps = [
    !has.colleague && {
      icon: Users,
      title: t('Invite your team'),
      detail: t('By email, or with a QR for those who have none'),
      href: '/settings/users?edit=new',
    },
    !has.price &&
      hasFarms &&
      can(priceCommands.create) && {
        icon: Banknote,
        title: t('List your prices'),
        detail: t('What is paid, and how much a hectare can give'),
        href: '/payments/prices',
      },
    !has.season &&
      hasFarms &&
      can(seasonCommands.create) && {
        icon: CalendarRange,
        title: t('Set the season’s dates'),
        detail: t('The periods by which you report'),
        href: '/settings/seasons?edit=new',
      },
    !has.partner &&
      can(addPartner) && {
        icon: Handshake,
        title: t('Connect a buyer or supplier'),
        detail: t('The trace then goes on across both of you'),
        href: '/settings/partners?edit=new',
      },
  ].filter((step) => step !== false);
  if (steps.length === 0 || remembered.next_steps === 'hidden' || !can(userCommands.create)) return null;
  const hide = { label: t('Hide'), onPress: () => remember(device, { next_steps: 'hidden' }) };
  return (
    <Card list title={t('Next steps')} action={hide}>
      {steps.map((step) => (
        <Item key={step.href} {...step} />
      ))}
    </Card>
  );
}

/** Leads to the first lot at the top of Home, and on from there at its end. */
export function FirstSteps({ stage }: { stage: 'before_first_lot' | 'after_first_lot' }): ReactNode {
  const { org } = useWorkplace();
  const has = useLocal(['first steps'], readHas);
  if (!has || org.type === 'auditor' || org.type === 'standard_body') return null;
  if (stage === 'before_first_lot') return !has.lot && <ToFirstLot has={has} />;
  return Boolean(has.lot) && <NextSteps has={has} />;
}
