import { deleteDraft, readDraft, writeDraft, type Draft } from '@trace/device/drafts';
import type { LocalDb } from '@trace/device/storage/tables';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '~/data/device';
import { tryAction } from '~/ui/overlays';
import type { Form } from './use-form';

export interface DraftOptions {
  /** The draft's name. It must include the record's id, since forms with the same name use the same draft. */
  name: string;
  /** Fields that must not be kept, given what the form holds now. */
  withhold?: (values: FieldValues) => readonly string[];
}

export interface FormDraft {
  isRestored: boolean;
  /** Takes the form back to how it opens without a draft. */
  discard: () => void;
  /** Takes the transaction that saves the form, if there is one. */
  forget: (within?: LocalDb) => Promise<void>;
}

/** Keeps what the user changed on the device, at each change, and lays it over the form when that opens again. */
export function useDraft(
  { state, isBusy }: Pick<Form, 'state' | 'isBusy'>,
  options: DraftOptions | undefined,
): FormDraft {
  const { db } = useDevice();
  const name = options?.name;
  const [isRestored, setRestored] = useState(false);

  const isBeingSaved = useEffectEvent(isBusy);
  const changes = useEffectEvent((): Draft => {
    const values = state.getValues();
    const defaults = state.formState.defaultValues;
    const withheld = options?.withhold?.(values) ?? [];
    const changed = Object.entries(values).filter(
      ([field, value]) =>
        field !== 'base_version' &&
        !withheld.includes(field) &&
        JSON.stringify(value ?? null) !== JSON.stringify(defaults?.[field] ?? null),
    );
    // An edit keeps the version that it was begun on, so that it conflicts with what others have saved since.
    const base = changed.length > 0 &&
      'base_version' in values && { base_version: values.base_version as number };
    return { ...Object.fromEntries(changed), ...base };
  });

  useEffect(() => {
    if (!name) return undefined;
    let isOpen = true;
    let kept: string | undefined;
    function keep(): void {
      // The write would queue behind the save that deletes the draft, and the next form would open with this one's values.
      if (isBeingSaved()) return;
      const draft = changes();
      if (kept === undefined || kept === JSON.stringify(draft)) return;
      kept = JSON.stringify(draft);
      void tryAction(() => writeDraft(db, name as string, draft));
    }
    void tryAction(async () => {
      const draft = await readDraft(db, name);
      if (!isOpen) return;
      const typed = Object.fromEntries(
        Object.entries(changes()).filter(([field]) => field !== 'base_version'),
      );
      if (draft) state.reset({ ...state.getValues(), ...draft, ...typed }, { keepDefaultValues: true });
      setRestored(Boolean(draft));
      kept = JSON.stringify(draft ?? {});
      keep();
    });
    const { unsubscribe } = state.watch(keep);
    return () => ((isOpen = false), unsubscribe());
  }, [db, name, state]);

  async function forget(within?: LocalDb): Promise<void> {
    setRestored(false);
    if (name) await (within ? deleteDraft(within, name) : writeDraft(db, name, {}));
  }
  function discard(): void {
    // A reset alone leaves a field that has no default as it is.
    const blank = Object.fromEntries(Object.keys(state.getValues()).map((field) => [field, null]));
    state.reset({ ...blank, ...state.formState.defaultValues }, { keepDefaultValues: true });
    void tryAction(forget);
  }
  return { isRestored, forget, discard };
}
