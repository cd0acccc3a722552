import type { BlockerKind } from '@trace/domain/eudr/reports';
import {
  ASSURANCE_LABELS,
  ASSURANCES,
  type Assurance,
  type SourcingFigures,
} from '@trace/domain/sourcing/figures';
import type { RequestTopic } from '@trace/domain/suppliers/records';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Factory from 'lucide-react-native/icons/factory';
import Globe from 'lucide-react-native/icons/globe';
import LandPlot from 'lucide-react-native/icons/land-plot';
import TreePine from 'lucide-react-native/icons/tree-pine';
import { countryName, formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { inPercent, percentCell, type Cells } from '~/ui/exported';
import type { Glyph } from '~/ui/icon';

export const ASSURANCE_ICONS: Record<Assurance, Glyph> = {
  traced: Globe,
  mapped: LandPlot,
  clear: TreePine,
  certified: BadgeCheck,
  verified: Factory,
};

export const sayKg = (kg: number): string => formatQuantity(Math.round(kg) * 1000);

export function sayOrigin(country: string | null): string {
  if (country === 'exempt') return t('Outside the EUDR');
  return country && country !== 'unknown' ? countryName(country) : t('Unknown origin');
}

/** The two shares that decide whether goods may enter the EU. */
export const sayShares = ({
  kg,
  relevant_kg,
  mapped_share,
  clear_share,
}: SourcingFigures): string | undefined => {
  if (kg === 0) return undefined;
  return relevant_kg > 0
    ? t('{{mapped}} mapped, {{clear}} clear', {
        mapped: formatShare(mapped_share),
        clear: formatShare(clear_share),
      })
    : t('Outside the EUDR');
};

export const figureCells = (figures: SourcingFigures): Cells => ({
  kg: figures.kg,
  ...Object.fromEntries(
    ASSURANCES.map((assurance) => [
      inPercent(t(ASSURANCE_LABELS[assurance])),
      percentCell(figures[`${assurance}_share`]),
    ]),
  ),
});

/** What a supplier can be asked for, to lift a blocker. */
export const TOPIC_FOR: Record<BlockerKind, RequestTopic> = {
  unknown_origin: 'plots',
  no_plot: 'plots',
  not_disclosed: 'disclosure',
  protected_area: 'legality',
  reversed: 'other',
  mixed_crops: 'other',
  not_screened: 'other',
  loss: 'other',
};
