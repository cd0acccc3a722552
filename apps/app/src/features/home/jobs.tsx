import { closeDay } from '@trace/domain/buying/day-loads';
import { recordPurchase } from '@trace/domain/buying/purchase';
import { hasAnyRole } from '@trace/domain/engine/roles';
import { dispatchDelivery } from '@trace/domain/exchange/dispatch';
import { intakeLot } from '@trace/domain/exchange/intake';
import { receiveLot } from '@trace/domain/exchange/receive';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { submitInspection } from '@trace/domain/inspections/inspections';
import { recordCash } from '@trace/domain/money/cash-book';
import { openProcess } from '@trace/domain/processing/processes';
import { transformLots } from '@trace/domain/processing/transform';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Merge from 'lucide-react-native/icons/merge';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useWorkplace, type Workplace } from '~/data/workplace';
import { msg, t } from '~/i18n/t';
import { Icon } from '~/ui/icon';
import { Grid } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { useAnyProducer } from './queries';

const JOBS = {
  buy: { command: recordPurchase, label: msg('Record purchase'), icon: Scale, href: '/purchases/new' },
  closeDay: { command: closeDay, label: msg('Close the day'), icon: Truck, href: '/lots/close-day' },
  register: {
    command: producerCommands.create,
    label: msg('Add producer'),
    icon: UserPlus,
    href: '/producers/new',
  },
  map: { command: plotCommands.create, label: msg('Map a plot'), icon: LandPlot, href: '/plots/editor' },
  inspect: {
    command: submitInspection,
    label: msg('New inspection'),
    icon: ClipboardCheck,
    href: '/inspections/new',
  },
  cash: { command: recordCash, label: msg('Cash book'), icon: Wallet, href: '/payments/cash' },
  receive: { command: receiveLot, label: msg('Receive a lot'), icon: ScanLine, href: '/lots/receive' },
  takeIn: {
    command: intakeLot,
    label: msg('Take in from a supplier'),
    icon: PackagePlus,
    href: '/stock/intake',
  },
  process: { command: openProcess, label: msg('Start a process'), icon: Hourglass, href: '/processes/new' },
  transform: {
    command: transformLots,
    label: msg('Blend or process lots'),
    icon: Merge,
    href: '/lots/transform',
  },
  dispatch: {
    command: dispatchDelivery,
    label: msg('Dispatch lots'),
    icon: ArrowUpRight,
    href: '/shipments/new',
  },
};

/** The daily jobs of each kind of user, most frequent first. Six fill a phone's first screen. */
function dailyJobs({ can, hasFarms, org, user }: Workplace, hasProducers: boolean): (keyof typeof JOBS)[] {
  // A trader may buy from producers, but many buy only from cooperatives.
  const buysAtFarms = org.type === 'trader' ? hasProducers : hasFarms;
  if (!buysAtFarms || !can(producerCommands.create))
    return ['receive', 'takeIn', 'process', 'transform', 'dispatch'];
  return hasAnyRole(user.roles, ['facility_operator', 'ims_manager'])
    ? ['buy', 'closeDay', 'receive', 'transform', 'inspect', 'register']
    : ['buy', 'closeDay', 'register', 'map', 'inspect', 'cash'];
}

export function Jobs(): ReactNode {
  const styles = useStyles();
  const workplace = useWorkplace();
  const producer = useAnyProducer();
  if (workplace.org.type === 'trader' && producer === undefined) return null;
  const jobs = dailyJobs(workplace, Boolean(producer))
    .map((name) => JOBS[name])
    .filter(({ command }) => workplace.can(command));
  if (workplace.facilities.length === 0 || jobs.length === 0) return null;
  return (
    <Grid min={140} gap={12}>
      {jobs.map(({ label, icon, href }, index) => (
        <Touchable key={href} href={href} highlight="none" style={[styles.job, index === 0 && styles.first]}>
          <Icon glyph={icon} size={24} color={index === 0 ? 'onPrimary' : 'primary'} />
          <Text variant="strong" color={index === 0 ? 'onPrimary' : 'primary'}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const useStyles = makeStyles((colors) => ({
  job: {
    flexGrow: 1,
    gap: 12,
    justifyContent: 'space-between',
    padding: 16,
    borderRadius: radius.card,
    backgroundColor: colors.primarySoft,
  },
  first: { backgroundColor: colors.primary },
}));
