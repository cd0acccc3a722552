import { commodityCommands, facilityCommands } from '@trace/domain/base/organizations/commands';
import { sectionCommands } from '@trace/domain/base/organizations/sections';
import { updateOrganization } from '@trace/domain/base/organizations/settings';
import { documentCommands } from '@trace/domain/documents/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { priceCommands } from '@trace/domain/money/prices';
import { processTypeCommands } from '@trace/domain/processing/processes';
import Banknote from 'lucide-react-native/icons/banknote';
import Blocks from 'lucide-react-native/icons/blocks';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Network from 'lucide-react-native/icons/network';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Tag from 'lucide-react-native/icons/tag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Webhook from 'lucide-react-native/icons/webhook';
import type { Workplace } from '~/data/workplace';
import { msg } from '~/i18n/t';
import type { Glyph } from '~/ui/icon';

export interface SettingsPage {
  href: string;
  icon: Glyph;
  title: string;
  detail: string;
  isFor: (workplace: Workplace) => boolean;
}

/** The pages that Settings lists, by the card that they stand in. */
export const SETTINGS_PAGES = {
  organization: [
    {
      href: '/settings/facilities',
      icon: Warehouse,
      title: msg('Facilities'),
      detail: msg('Where goods are bought, stored and processed'),
      isFor: ({ can }) => can(facilityCommands.create),
    },
    {
      href: '/settings/sections',
      icon: Network,
      title: msg('Sections'),
      detail: msg('Members, with the officers and collection points that serve them'),
      isFor: ({ can, hasFarms }) => hasFarms && can(sectionCommands.create),
    },
    {
      href: '/settings/commodities',
      icon: Sprout,
      title: msg('Commodities'),
      detail: msg('The crops and products that you handle'),
      isFor: ({ can }) => can(commodityCommands.create),
    },
    {
      href: '/producers/new',
      icon: UserPlus,
      title: msg('Buy from farms'),
      detail: msg('Add a producer, and the screens for farms appear'),
      isFor: ({ can, hasFarms }) => !hasFarms && can(producerCommands.create),
    },
  ],
  access: [
    {
      href: '/settings/users',
      icon: Users,
      title: msg('Users'),
      detail: msg('Who works here, and in which roles'),
      isFor: ({ can }) => can(updateOrganization),
    },
    {
      href: '/settings/devices',
      icon: Smartphone,
      title: msg('Devices'),
      detail: msg('When each last synced, and revoking a lost one'),
      isFor: ({ can }) => can(updateOrganization),
    },
    {
      href: '/settings/tokens',
      icon: KeyRound,
      title: msg('API tokens'),
      detail: msg('For other programs'),
      isFor: ({ can }) => can(updateOrganization),
    },
  ],
  working: [
    {
      href: '/settings/units',
      icon: Ruler,
      title: msg('Local units'),
      detail: msg('Quintals, bags or manzanas, at your own sizes'),
      isFor: ({ can }) => can(updateOrganization),
    },
    {
      href: '/settings/seasons',
      icon: CalendarRange,
      title: msg('Seasons'),
      detail: msg('The periods by which you report'),
      isFor: ({ can }) => can(updateOrganization),
    },
    {
      href: '/payments/prices',
      icon: Banknote,
      title: msg('Prices and yields'),
      detail: msg('What is paid, and how much a hectare can give'),
      isFor: ({ can, hasFarms }) => hasFarms && can(priceCommands.create),
    },
    {
      href: '/settings/fields',
      icon: ListPlus,
      title: msg('Custom fields'),
      detail: msg('More to record about producers, plots, purchases and lots'),
      isFor: ({ can }) => can(updateOrganization),
    },
    {
      href: '/settings/modules',
      icon: Blocks,
      title: msg('Modules'),
      detail: msg('Switch off what you do not use'),
      isFor: ({ can }) => can(updateOrganization),
    },
  ],
  chain: [
    {
      href: '/settings/partners',
      icon: Handshake,
      title: msg('Partners'),
      detail: msg('Who you buy from and sell to'),
      isFor: ({ can }) => can(processTypeCommands.create),
    },
    {
      href: '/documents',
      icon: FileText,
      title: msg('Documents'),
      detail: msg('Licences, certificates and other papers, and what buyers may read'),
      isFor: ({ can }) => can(documentCommands.create),
    },
    {
      href: '/settings/processes',
      icon: Hourglass,
      title: msg('Kinds of process'),
      detail: msg('Kinds of work and their expected yields'),
      isFor: ({ can }) => can(processTypeCommands.create),
    },
    {
      href: '/settings/products',
      icon: Tag,
      title: msg('Product pages'),
      detail: msg('What consumers see when they scan a label'),
      isFor: ({ can }) => can(processTypeCommands.create),
    },
    {
      href: '/settings/webhooks',
      icon: Webhook,
      title: msg('Webhooks'),
      detail: msg('Tell other programs what has changed'),
      isFor: ({ can }) => can(updateOrganization),
    },
  ],
} satisfies Record<string, SettingsPage[]>;
