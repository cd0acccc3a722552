import type { Entry } from '@trace/device/storage/tables';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { sayRefusal } from './labels';
import { useAllRefused } from './queries';
import { discardRefused } from './unaccepted-change';

function Group({ entries }: { entries: readonly Entry[] }): ReactNode {
  const device = useDevice();
  const [first] = entries;
  const count = entries.length;
  async function sendAll(): Promise<void> {
    const outcomes = await Promise.allSettled(entries.map(({ id }) => device.correct(id)));
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }
  async function discardAll(): Promise<void> {
    const question = {
      title: plural(count, 'Discard {{count}} change?', 'Discard {{count}} changes?'),
      text: t('They are never applied, and neither is anything that depends on them.'),
      yes: t('Discard'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    for (const entry of entries) await discardRefused(device, entry);
  }
  return (
    <Card title={plural(count, '{{count}} change was refused alike', '{{count}} changes were refused alike')}>
      {first?.code && <Text>{sayRefusal(first.type, first.code, first.details)}</Text>}
      <Row wrap>
        <Button label={t('Send all again')} onPress={() => tryAction(sendAll)} />
        <Button label={t('Discard all')} destructive onPress={() => tryAction(discardAll)} />
      </Row>
    </Card>
  );
}

/** Changes that were refused for one reason, such as a role that has been given back since, are settled together. */
export function LikeRefusals(): ReactNode {
  const refused = useAllRefused() ?? [];
  return [...new Set(refused.map(({ code }) => code))].map((code) => {
    const entries = refused.filter((entry) => entry.code === code);
    return entries.length > 1 && <Group key={code} entries={entries} />;
  });
}
