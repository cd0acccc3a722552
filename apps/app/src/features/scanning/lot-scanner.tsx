import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { Scanner } from './scanner';

/** For unloading a truck: each label goes into the form's `lot_code` by `onLabel`, and is saved, or waits for its weight. */
export function LotScanner({
  form,
  onLabel,
}: {
  form: Form;
  onLabel: (text: string) => Promise<void>;
}): ReactNode {
  const [isOn, setOn] = useState(false);
  const [isWeighing, setWeighing] = useState(false);
  const isOnScale = isWeighing && Boolean(form.state.watch('lot_code'));
  async function take(text: string): Promise<void> {
    await onLabel(text);
    if (isWeighing) form.state.setFocus('qty');
    else form.submit();
  }
  if (!isOn) return <Button label={t('Scan labels')} icon={ScanLine} onPress={() => setOn(true)} />;
  return (
    <Card title={t('Scan labels')} action={{ label: t('Stop'), onPress: () => setOn(false) }}>
      <Scanner onScan={(text) => void take(text)} isPaused={() => form.isBusy() || isOnScale} />
      <Checkbox label={t('Weigh each lot before receiving it')} value={isWeighing} onChange={setWeighing} />
    </Card>
  );
}
