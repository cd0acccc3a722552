import type { BlockerKind, FlawKind, ScreeningResult } from '@trace/domain/eudr/reports';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TreePine from 'lucide-react-native/icons/tree-pine';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { msg } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const SCREENING_LOOKS: Record<ScreeningResult, StatusLook> = {
  clear: { label: msg('Clear'), tone: 'good', icon: TreePine },
  loss: { label: msg('Forest loss after 2020'), tone: 'bad', icon: TriangleAlert },
  not_screened: { label: msg('Not screened'), tone: 'warn', icon: CircleDashed },
};

export const BLOCKER_REMEDIES: Record<BlockerKind, string> = {
  reversed: msg('The step that made this lot was undone. Use the lots that were made in its place.'),
  unknown_origin: msg(
    'Goods were taken in without plots. Whoever took them in must add the supplier’s plot file.',
  ),
  mixed_crops: msg(
    'Goods of one crop were made into a product of another, so their origins are incomplete. Check the HS codes, or undo that step.',
  ),
  not_disclosed: msg('Ask your supplier to disclose plot boundaries for these goods.'),
  no_plot: msg('These producers’ plots of this commodity must be mapped.'),
  not_screened: msg('No forest data covers these plots. A manager adds it under EUDR.'),
  loss: msg('Keep these goods out of the EU, unless a manager has evidence against the finding.'),
  protected_area: msg('A manager must confirm, with evidence, that farming there is lawful.'),
};

export const FLAW_LABELS: Record<FlawKind, string> = {
  overlap: msg('Overlap'),
  duplicate: msg('Duplicate'),
  spike: msg('Spike in the boundary'),
  outside_country: msg('Outside the producer’s country'),
  no_plot: msg('Purchases but no plot'),
  loss: msg('Forest loss after 2020'),
  protected_area: msg('In a protected area'),
  not_screened: msg('Outside the forest data'),
};

export const ACTIVITY_LABELS = {
  IMPORT: msg('Import'),
  EXPORT: msg('Export'),
  DOMESTIC: msg('Within the EU'),
};
