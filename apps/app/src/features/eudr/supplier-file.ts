import { MAX_SUPPLIER_PLOTS, type SupplierPlotsInput } from '@trace/domain/eudr/declaration';
import { refuse } from '@trace/domain/refusals';
import type { SupplierPackage } from '@trace/formats/eudr/package';
import { loadFormats } from '~/features/files/load-formats';
import { sayProblem } from '~/i18n/t';
import { pickFile } from '~/platform/pick-file';

export interface SupplierFile {
  name: string;
  /** A plot whose row names no country has none yet. */
  plots: (Omit<SupplierPlotsInput[number], 'country'> & { country?: string })[];
  papers?: SupplierPackage;
}

/** One unfit plot refuses the file: without it, the goods would seem to come from the others alone. */
export async function pickSupplierFile(): Promise<SupplierFile | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  const { readSupplierFile } = await loadFormats();
  const { rows, papers } = await readSupplierFile(await file.read(), file.name);
  if (rows.length === 0) refuse('not_a_plot_file');
  if (rows.length > MAX_SUPPLIER_PLOTS) refuse('field_too_many', { maximum: MAX_SUPPLIER_PLOTS });
  const plots = rows.map(({ problems: [problem], geometry, ...plot }) =>
    geometry && !problem
      ? { ...plot, geometry }
      : refuse('supplier_plot_unfit', { plot: plot.ref, problem: problem && sayProblem(problem) }),
  );
  return { name: file.name, plots, papers };
}
