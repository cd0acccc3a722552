import { Refusal, refuse, type RefusalCode } from '@trace/domain/engine/refusals';
import { MAX_SUPPLIER_PLOTS, type SupplierPlotsInput } from '@trace/domain/exchange/declaration';
import type { SupplierPackage } from '@trace/formats/eudr/package';
import type { Reading } from '@trace/formats/plots/read-plots';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { countryOptions } from '~/features/base/labels';
import { readingQuestions } from '~/features/base/reading-questions';
import { FocusTarget, useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { plural, sayError, sayProblem, t } from '~/i18n/t';
import { loadFormats } from '~/platform/load-formats';
import { pickFile, type PickedFile } from '~/platform/pick-file';
import { Button } from '~/ui/button';
import { Row } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

interface Outcome {
  /** A plot whose row names no country has none yet. */
  plots?: (Omit<SupplierPlotsInput[number], 'country'> & { country?: string })[];
  papers?: SupplierPackage;
  /** What was tidied or assumed. */
  notes?: string[];
  failure?: string;
  raised: RefusalCode[];
}

/** One unfit plot refuses the file: without it, the goods would seem to come from the others alone. */
async function readPlots(file: PickedFile, answers: Reading): Promise<Outcome> {
  let raised: RefusalCode[] = [];
  try {
    const { readSupplierFile } = await loadFormats();
    const { rows, papers } = await readSupplierFile(await file.read(), file.name, answers);
    if (rows.length === 0) refuse('not_a_plot_file');
    if (rows.length > MAX_SUPPLIER_PLOTS) refuse('field_too_many', { maximum: MAX_SUPPLIER_PLOTS });
    raised = rows.flatMap(({ problems }) => problems.map(({ code }) => code));
    // The user can answer this, so the supplier is not blamed for it.
    if (raised.includes('crs_needed')) refuse('crs_needed');
    const plots = rows.map(({ problems: [problem], geometry, ref, area_ha, country, producer_name }) =>
      geometry && !problem
        ? { ref, geometry, area_ha, country, producer_name }
        : refuse('supplier_plot_unfit', { plot: ref, problem: problem && sayProblem(problem) }),
    );
    return { plots, papers, raised, notes: [...new Set(rows.flatMap(({ notes }) => notes))] };
  } catch (error) {
    const hasUnfitCrs = error instanceof Refusal && error.code.startsWith('crs_');
    return { failure: sayError(error), raised: hasUnfitCrs ? ['crs_needed'] : raised };
  }
}

interface Chosen extends Outcome {
  /** Missing when the plots come from a draft, which does not keep the file. */
  file?: PickedFile;
  answers: Reading;
  country?: string | null;
}

const Questions = ({
  raised,
  answers,
  onAnswer,
}: Chosen & { onAnswer: (answers: Reading) => void }): ReactNode =>
  readingQuestions(raised, answers, (change) => onAnswer({ ...answers, ...change }));

/** Fills the form's `plots`. */
export function SupplierPlotsField({
  form,
  onPapers,
}: {
  form: Form;
  /** Called with nothing when the file is removed, or has no papers. */
  onPapers?: (papers?: SupplierPackage) => void;
}): ReactNode {
  const [last, setLast] = useState<Chosen>();
  const latest = useRef<Reading>(undefined);
  // The plots on screen are read from the form, so they are what will be saved, also after a draft is
  // restored or discarded.
  const [{ value: held, error }, ref] = useField<Outcome['plots']>(form, 'plots');
  const { beforeSave } = form;
  const lacksCountry = Boolean(held?.some((plot) => !plot.country));
  // The picker below asks for the missing country, so the form need not name each plot that lacks it.
  useEffect(() => {
    const handIn = (): boolean => !lacksCountry;
    beforeSave.add(handIn);
    return () => void beforeSave.delete(handIn);
  }, [beforeSave, lacksCountry]);
  const restored: Chosen | undefined = held ? { plots: held, raised: [], answers: {} } : undefined;
  const chosen = last && (held || last.failure) ? last : restored;
  function choose(next: Chosen | undefined): void {
    setLast(next);
    const plots = next?.plots?.map((plot) => ({ ...plot, country: plot.country ?? next.country }));
    form.state.clearErrors('plots');
    form.state.setValue('plots', plots, { shouldDirty: true });
  }
  async function read(file: PickedFile, answers: Reading): Promise<void> {
    latest.current = answers;
    const outcome = await readPlots(file, answers);
    // Each typed digit of a code starts a reading, and an earlier one may end later.
    if (latest.current !== answers) return;
    choose({ ...outcome, file, answers });
    onPapers?.(outcome.papers);
  }
  function remove(): void {
    latest.current = undefined;
    choose(undefined);
    onPapers?.();
  }
  async function pick(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    remove();
    await read(file, {});
  }
  const [count, picked] = [chosen?.plots?.length, chosen?.file];
  return (
    <>
      {chosen && (
        <Text>
          {dotted(picked?.name, count !== undefined && plural(count, '{{count}} plot', '{{count}} plots'))}
        </Text>
      )}
      {chosen?.notes?.map((note) => (
        <Text key={note} variant="small">
          {t(note)}
        </Text>
      ))}
      {chosen?.failure && <Notice tone="bad">{chosen.failure}</Notice>}
      {chosen && picked && <Questions {...chosen} onAnswer={(answers) => void read(picked, answers)} />}
      <FocusTarget ref={ref}>
        <Row wrap>
          <Button
            label={chosen ? t('Choose another file') : t('Choose the plot file')}
            icon={FileUp}
            onPress={pick}
          />
          {chosen && <Button kind="quiet" label={t('Remove')} onPress={remove} />}
        </Row>
      </FocusTarget>
      {error && !chosen?.failure && <Notice tone="bad">{held ? error : t('Choose a file first.')}</Notice>}
      {chosen?.plots?.some((plot) => !plot.country) && (
        <Picker
          label={t('Country of the plots')}
          options={countryOptions()}
          value={chosen.country}
          error={chosen.country ? undefined : t('The file does not say. Choose one.')}
          onChange={(country) => choose({ ...chosen, country })}
        />
      )}
    </>
  );
}
