import { recordFinding } from '@trace/domain/audits/findings';
import { exceptions } from '@trace/domain/base/exceptions/records';
import { answerDiligence } from '@trace/domain/due-diligence/assessments';
import { reportCase } from '@trace/domain/fair-work/cases';
import { cases } from '@trace/domain/fair-work/records';
import { plots } from '@trace/domain/farms/plots/records';
import { producers } from '@trace/domain/farms/producers/records';
import { forms } from '@trace/domain/forms/records';
import { inspections } from '@trace/domain/inspections/records';
import { lots, purchases } from '@trace/domain/ledger/records';
import { accounts } from '@trace/domain/money/records';
import { projects } from '@trace/domain/projects/records';
import { createStandard } from '@trace/domain/standards/standards';
import { approveInspection } from '@trace/domain/standings/review';
import Banknote from 'lucide-react-native/icons/banknote';
import BookCheck from 'lucide-react-native/icons/book-check';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import Factory from 'lucide-react-native/icons/factory';
import FileSearch from 'lucide-react-native/icons/file-search';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import LandPlot from 'lucide-react-native/icons/land-plot';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ship from 'lucide-react-native/icons/ship';
import Target from 'lucide-react-native/icons/target';
import TreePine from 'lucide-react-native/icons/tree-pine';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useWorkplace, type Workplace } from '~/data/workplace';
import { msg } from '~/i18n/t';
import type { Glyph } from './icon';

export interface Destination {
  href: string;
  label: string;
  icon: Glyph;
  /** The heading that it stands under in the sidebar. */
  group?: string;
  /** Other words by which the search finds it, with commas between. */
  keywords?: string;
  /** Other addresses that are reached from it. */
  covers?: readonly string[];
  /** In the sidebar it shows under this one, and only while either is open. That keeps the menu short. */
  under?: (workplace: Workplace) => string | false;
  isFor?: (workplace: Workplace) => boolean;
}

const CHAIN = msg('Supply chain');
const CERTIFICATION = msg('Certification');
const ORGANIZATION = msg('Organization');

const certifies = ({ hasFarms, reads }: Workplace): boolean => hasFarms && reads(inspections);
const handlesGoods = ({ org, reads }: Workplace): boolean =>
  org.type !== 'auditor' && org.type !== 'standard_body' && reads(lots);
const oversees = (workplace: Workplace): boolean => certifies(workplace) && workplace.reads(exceptions);

/** The top-level screens. A phone has tabs for the first few that a user has, and the rest under More. */
const DESTINATIONS: readonly Destination[] = [
  { href: '/', label: msg('Home'), icon: House },
  { href: '/cases', label: msg('Cases'), icon: ShieldCheck, isFor: ({ reads }) => reads(cases) },
  {
    href: '/producers',
    covers: ['/import/producers'],
    label: msg('Producers'),
    icon: Users,
    group: CHAIN,
    isFor: ({ hasFarms, reads }) => hasFarms && reads(producers, 'status'),
  },
  {
    href: '/purchases',
    covers: ['/import/purchases'],
    label: msg('Purchases'),
    icon: Scale,
    group: CHAIN,
    isFor: ({ hasFarms, reads }) => hasFarms && reads(purchases, 'price_per_kg'),
  },
  { href: '/lots', label: msg('Lots'), icon: Package, group: CHAIN, isFor: handlesGoods },
  {
    href: '/plots',
    under: () => '/producers',
    covers: ['/import/plots'],
    label: msg('Plots'),
    icon: LandPlot,
    group: CHAIN,
    isFor: ({ hasFarms, reads }) => hasFarms && reads(plots),
  },
  {
    href: '/payments',
    label: msg('Payments'),
    icon: Banknote,
    group: CHAIN,
    isFor: ({ hasFarms, reads }) => hasFarms && reads(accounts),
  },
  {
    href: '/stock',
    covers: ['/processes', '/recalls', '/batches'],
    label: msg('Stock'),
    icon: Warehouse,
    group: CHAIN,
    isFor: handlesGoods,
  },
  {
    href: '/shipments',
    covers: ['/contracts', '/buyers'],
    label: msg('Shipments'),
    icon: Ship,
    group: CHAIN,
    isFor: handlesGoods,
  },
  {
    href: '/suppliers',
    under: ({ org }) => org.type === 'producer_org' && '/shipments',
    covers: ['/sourcing'],
    label: msg('Suppliers'),
    icon: Handshake,
    group: CHAIN,
    isFor: (workplace) =>
      handlesGoods(workplace) && (workplace.org.type !== 'producer_org' || workplace.hasSuppliers),
  },
  {
    href: '/eudr',
    under: ({ org }) => org.type === 'producer_org' && '/shipments',
    label: msg('EUDR'),
    keywords: msg('deforestation, due diligence, statement, forest'),
    icon: TreePine,
    group: CHAIN,
    isFor: (workplace) =>
      handlesGoods(workplace) && workplace.hasAllSections && workplace.can(answerDiligence),
  },
  // Processes and Recalls are in a processor's menu. Other organizations reach them from Stock.
  {
    href: '/processes',
    label: msg('Processes'),
    icon: Hourglass,
    group: CHAIN,
    isFor: ({ org, reads }) => org.type === 'processor' && reads(lots),
  },
  {
    href: '/recalls',
    label: msg('Recalls'),
    icon: OctagonAlert,
    group: CHAIN,
    isFor: ({ org, reads }) => org.type === 'retailer' && reads(lots),
  },
  { href: '/compliance', label: msg('Compliance'), icon: ChartPie, group: CERTIFICATION, isFor: oversees },
  {
    href: '/inspections',
    covers: ['/rounds', '/sites', '/assessments'],
    label: msg('Inspections'),
    icon: ClipboardCheck,
    group: CERTIFICATION,
    isFor: certifies,
  },
  // An organization with farms reaches its sites from Inspections instead.
  {
    href: '/sites',
    covers: ['/inspections', '/rounds', '/assessments'],
    label: msg('Sites'),
    icon: Factory,
    group: CERTIFICATION,
    isFor: (workplace) => !workplace.hasFarms && handlesGoods(workplace) && workplace.reads(inspections),
  },
  {
    href: '/audits',
    label: msg('Audits'),
    icon: FileSearch,
    group: CERTIFICATION,
    isFor: ({ can }) => can(recordFinding),
  },
  {
    href: '/rates',
    label: msg('Rates'),
    icon: ChartPie,
    group: CERTIFICATION,
    isFor: ({ org, user }) =>
      user.roles.includes('standard_setter') &&
      (org.type === 'standard_body' || !user.roles.includes('admin')),
  },
  {
    href: '/standards',
    under: ({ hasFarms }) => (hasFarms ? '/compliance' : '/sites'),
    label: msg('Standards'),
    icon: BookCheck,
    group: CERTIFICATION,
    isFor: ({ can }) => can(createStandard) || can(approveInspection),
  },
  {
    href: '/shares',
    under: () => '/compliance',
    label: msg('Auditors'),
    icon: Eye,
    group: CERTIFICATION,
    isFor: oversees,
  },
  {
    href: '/exceptions',
    under: ({ hasFarms }) => (hasFarms ? '/compliance' : '/stock'),
    label: msg('Exceptions'),
    icon: TriangleAlert,
    group: CERTIFICATION,
    isFor: (workplace) => handlesGoods(workplace) && workplace.reads(exceptions),
  },
  {
    href: '/projects',
    label: msg('Projects'),
    icon: Target,
    group: ORGANIZATION,
    isFor: ({ org, reads }) => org.type !== 'auditor' && reads(projects),
  },
  {
    href: '/fair-work',
    under: () => '/projects',
    label: msg('Fair work'),
    icon: HandHeart,
    group: ORGANIZATION,
    isFor: ({ org, can, reads }) =>
      reads(cases) || (org.type !== 'auditor' && org.type !== 'standard_body' && can(reportCase)),
  },
  {
    href: '/forms',
    covers: ['/submissions'],
    label: msg('Forms'),
    icon: ClipboardList,
    group: ORGANIZATION,
    isFor: ({ reads }) => reads(forms),
  },
  { href: '/inbox', label: msg('Inbox'), icon: Inbox, covers: ['/suppliers/requests'] },
  { href: '/sync', label: msg('Sync'), icon: RefreshCw, group: ORGANIZATION },
  {
    href: '/settings',
    label: msg('Settings'),
    icon: Settings,
    group: ORGANIZATION,
    covers: ['/documents', '/imports'],
  },
];

export const TAB_COUNT = 4;

export function useDestinations(): Destination[] {
  const workplace = useWorkplace();
  return DESTINATIONS.filter(({ isFor }) => isFor?.(workplace) ?? true);
}

export function destinationAt(pathname: string, offered: readonly Destination[]): Destination | undefined {
  const isWithin = (path: string): boolean => pathname === path || pathname.startsWith(`${path}/`);
  return offered.find(({ href }) => isWithin(href)) ?? offered.find(({ covers }) => covers?.some(isWithin));
}
