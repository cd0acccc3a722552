import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { Actions } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { tryAction } from '~/ui/overlays';
import { DraftNotice, FormFailure, mayDiscard, saveAction } from './fields';
import type { Form } from './use-form';

interface Props {
  form: Form;
  title: string;
  /** The label of the button that saves. */
  save: string;
  actions?: Actions;
  onClose: () => void;
  children: ReactNode;
}

/** A short form over the screen that it belongs to. A stray tap outside does not lose what was typed. */
export function FormDialog({ form, title, save, actions, onClose, children }: Props): ReactNode {
  const { dirtyFields } = useFormState({ control: form.state.control });
  async function close(): Promise<void> {
    if (Object.keys(dirtyFields).length > 0 && !(await mayDiscard())) return;
    onClose();
    if (form.draft) await tryAction(form.draft.forget);
  }
  return (
    <Dialog title={title} onClose={() => void close()} actions={actions} primary={saveAction(form, save)}>
      <DraftNotice form={form} />
      {children}
      <FormFailure form={form} />
    </Dialog>
  );
}
