import { Device } from '@trace/device/device';
import { readDraft, writeDraft } from '@trace/device/drafts';
import { amountIn, type Sum } from '@trace/domain/projects/plan';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { dotted, formatMonth } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { readAmount, setAmounts, type Side } from './amounts';

/** Where an amount stands in a plan. */
export interface Place {
  line: Sum;
  side: Side;
  month: string;
}

type Typed = { line: string; side: Side; month: string; text: string };

// Only one cell is typed in at a time, so a project has one such draft.
const draftName = (projectId: string): string => `plan cell ${projectId}`;

/** Keeps what is being typed in a cell on the device or, without `text`, forgets it. */
export function keepTyped({ db }: Device, { line, side, month }: Place, text: string | undefined): void {
  const draft: Typed | undefined = text === undefined ? undefined : { line: line.key, side, month, text };
  void tryAction(() => writeDraft(db, draftName(line.project_id), draft ?? {}));
}

/** Offers the amount that was being typed when the app closed. It may be half typed, so it is not saved unasked. */
export function UnsavedCell({ projectId, lines }: { projectId: string; lines: readonly Sum[] }): ReactNode {
  const device = useDevice();
  const [typed, setTyped] = useState<Typed>();
  useEffect(() => {
    void tryAction(async () =>
      setTyped((await readDraft(device.db, draftName(projectId))) as Typed | undefined),
    );
  }, [device, projectId]);
  const line = lines.find(({ key }) => key === typed?.line);
  const amount = typed && readAmount(typed.text);
  if (!typed || !line || amount === undefined || amount === amountIn(line, typed.month, typed.side))
    return null;

  const { side, month, text } = typed;
  const forget = (): void => {
    keepTyped(device, { line, side, month }, undefined);
    setTyped(undefined);
  };
  const save = async (): Promise<void> => {
    if (await tryAction(() => setAmounts(device, line, side, [month], [amount]))) forget();
  };
  const place = dotted(line.name, formatMonth(month), side === 'planned' ? t('Planned') : t('Actual'));
  return (
    <Card>
      <Text>{t('You were typing “{{text}}” for {{place}}. It has not been saved.', { text, place })}</Text>
      <Row wrap>
        <Button kind="primary" label={t('Save the amount')} onPress={save} />
        <Button label={t('Discard')} onPress={forget} />
      </Row>
    </Card>
  );
}
