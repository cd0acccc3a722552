// The columns that only the archive's files have, so that those who have left come along with their past.
import { centreOf, type Bounds } from '@trace/domain/farms/plots/geometry';
import { msg } from '@trace/domain/values/text';
import type { Field } from '../sheets/sheet.ts';

export const ARCHIVED: Field = { key: 'archived', label: msg('Archived'), names: 'archivé,archivado' };
export const PRODUCER_ARCHIVED: Field = { key: 'producer_archived', label: msg('Producer archived') };
export const PLOT_POSITION: Field = { key: 'plot_position', label: msg('Plot position') };

/** Tells a producer's plots apart in another organization, where their ids differ and they may have no name. */
export const positionOf = (plot: Bounds): string =>
  centreOf(plot)
    .map((degrees) => degrees.toFixed(6))
    .join(' ');
