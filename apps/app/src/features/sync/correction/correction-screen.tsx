import type { Entry } from '@trace/device/storage/tables';
import { recordPurchase } from '@trace/domain/buying/purchase';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { correctSubmission, recordSubmission } from '@trace/domain/forms/submissions';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PurchaseForm } from '~/features/buying/purchase-form';
import { PlotEditorScreen } from '~/features/farms/plots/editor/plot-editor-screen';
import { ProducerForm } from '~/features/farms/producers/producer-form-screen';
import { RefusedAnswers } from '~/features/surveys/filling/fill-screen';
import { Correcting } from '~/forms/correction';
import { Found } from '~/ui/found';
import { goBack } from '~/ui/screen';
import { useRefusedChange } from './queries';

const done = (): void => goBack('/sync');

/** The commands whose form is a screen that takes their data as it is. */
export const OWN_SCREENS: Record<string, (() => ReactNode) | undefined> = {
  [recordPurchase.type]: () => <PurchaseForm onSaved={done} />,
  [producerCommands.create.type]: () => <ProducerForm />,
  [plotCommands.create.type]: PlotEditorScreen,
  [recordSubmission.type]: RefusedAnswers,
  [correctSubmission.type]: RefusedAnswers,
};

function OwnScreen({ entry }: { entry: Entry }): ReactNode {
  const Form = OWN_SCREENS[entry.type];
  return <Correcting value={{ entry, onDone: done }}>{Form && <Form />}</Correcting>;
}

export function CorrectionScreen(): ReactNode {
  const { entry: id = '' } = useLocalSearchParams<{ entry?: string }>();
  const found = useRefusedChange(id);
  // The entry is kept as it was opened. Sending it again gives it another id, and its form must stay until
  // the screen has closed.
  const [opened, setOpened] = useState<Entry>();
  if (found && !opened) setOpened(found);
  return (
    <Found record={opened ?? found} back="/sync">
      {(entry) => <OwnScreen entry={entry} />}
    </Found>
  );
}
