import { submitInspection } from '@trace/domain/certification/inspections';
import type { Command } from '@trace/domain/commands/command';
import { closeDay } from '@trace/domain/lots/day-loads';
import { recordPurchase } from '@trace/domain/lots/purchase';
import { receiveLot } from '@trace/domain/lots/receive';
import { transformLots } from '@trace/domain/lots/transform';
import { producerCommands } from '@trace/domain/producers/commands';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Merge from 'lucide-react-native/icons/merge';
import Scale from 'lucide-react-native/icons/scale';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { msg, t } from '~/i18n/t';
import { Icon, type Glyph } from '~/ui/icon';
import { Grid } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';

/** The daily jobs, most frequent first. A user sees those that their roles allow. */
const JOBS: readonly { command: Command; label: string; icon: Glyph; href: string }[] = [
  { command: recordPurchase, label: msg('Record purchase'), icon: Scale, href: '/purchases/new' },
  { command: closeDay, label: msg('Close the day'), icon: Truck, href: '/lots/close-day' },
  { command: receiveLot, label: msg('Receive a lot'), icon: ScanLine, href: '/lots/receive' },
  { command: transformLots, label: msg('Transform lots'), icon: Merge, href: '/lots/transform' },
  { command: submitInspection, label: msg('New inspection'), icon: ClipboardCheck, href: '/inspections/new' },
  { command: producerCommands.create, label: msg('Add producer'), icon: UserPlus, href: '/producers/new' },
];

const FARM_JOBS = new Set<Command>([recordPurchase, closeDay, submitInspection, producerCommands.create]);

export function Jobs(): ReactNode {
  const [styles, { can, facilities, hasFarms }] = [useStyles(), useWorkplace()];
  const jobs = JOBS.filter(({ command }) => can(command) && (hasFarms || !FARM_JOBS.has(command)));
  if (facilities.length === 0 || jobs.length === 0) return null;
  return (
    <Grid min={150} gap={12}>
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
