import { check } from '@trace/domain/engine/input';
import { Refusal, type Problem } from '@trace/domain/engine/refusals';
import { useRef, useState } from 'react';
import { useForm as useHookForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { sayError, sayProblem, sayProblemWithField, t } from '~/i18n/t';
import type { FormDraft } from './use-draft';

export interface Form {
  /** react-hook-form's own state, for watching and setting values. */
  state: UseFormReturn;
  /** The fields on screen. A problem that blames any other is shown for the whole form. */
  shown: Set<string>;
  /** Parts with input of their own hand it in here before a save. One that cannot answers false, and stops it. */
  beforeSave: Set<() => boolean>;
  failure: string | undefined;
  isSaving: boolean;
  submit: () => void;
  /** Shows each problem beside its field, and moves to the first. */
  blame: (problems: Problem[]) => void;
  /** Whether a save is under way. Unlike `isSaving`, which waits for a render, this is true at once. */
  isBusy: () => boolean;
  /** Set on a command's form. */
  draft?: FormDraft;
}

export interface FormOptions<Schema extends z.ZodType> {
  schema: Schema;
  /** Fields hold the data itself: text or null, numbers, booleans. */
  defaults: FieldValues;
  /** For data that is not exactly the fields' values. */
  toData?: (values: FieldValues) => unknown;
  /** Gives the label of a field that has a problem but is not on screen. */
  labelOf?: (field: string) => string | undefined;
  /** May throw a `Refusal`, which is shown beside the field that it blames. */
  save: (data: z.output<Schema>) => Promise<unknown>;
}

/**
 * The form shows that it is saving only after this long. Most saves are quicker, and on a slow phone the
 * extra render would double their time.
 */
const UNNOTICED_MS = 200;

export function useForm<Schema extends z.ZodType>({
  schema,
  defaults,
  toData = (values) => values,
  save,
  labelOf,
}: FormOptions<Schema>): Form {
  const state = useHookForm({ defaultValues: defaults });
  const [shown] = useState(() => new Set<string>());
  const [beforeSave] = useState(() => new Set<() => boolean>());
  const [failure, setFailure] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  // State lags a render behind, and a double tap is faster than that.
  const isBusy = useRef(false);
  const hasBlamed = useRef(false);

  function blame(problems: Problem[]): void {
    hasBlamed.current = true;
    const isShown = ({ details }: Problem): boolean => shown.has(details.field ?? '');
    const beside = problems.filter(isShown);
    // Backwards, so that a field keeps its first problem and the first field gets the focus.
    for (const problem of beside.reverse())
      state.setError(
        problem.details.field as string,
        { message: sayProblem(problem) },
        { shouldFocus: true },
      );
    const other = problems.find((problem) => !isShown(problem));
    if (other) setFailure(sayProblemWithField(other, labelOf?.(other.details.field ?? '')));
    else if (new Set(beside.map(({ details }) => details.field)).size > 1)
      setFailure(t('Some fields need another look.'));
  }

  async function submit(): Promise<void> {
    if (hasBlamed.current) state.clearErrors();
    setFailure(undefined);
    isBusy.current = true;
    const slow = setTimeout(() => setSaving(true), UNNOTICED_MS);
    try {
      if (![...beforeSave].every((handIn) => handIn()))
        return setFailure(t('Some fields need another look.'));
      const { data, problems } = check(schema, await toData(state.getValues()));
      if (problems) blame(problems);
      else await save(data);
    } catch (error) {
      if (error instanceof Refusal) blame([error]);
      else setFailure(sayError(error));
    } finally {
      clearTimeout(slow);
      isBusy.current = false;
      setSaving(false);
    }
  }

  return {
    state,
    shown,
    beforeSave,
    failure,
    isSaving,
    blame,
    isBusy: () => isBusy.current,
    submit: () => void (isBusy.current || submit()),
  };
}
