import type { Producer } from '@trace/domain/farms/producers/records';
import { withdrawConsent } from '@trace/domain/modules';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useDevice, useSyncNow } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { unsigned } from '~/features/money/labels';
import { dotted, formatDay, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { readAccounts, useConsentRecords } from './queries';

export function Consent({
  producer: { id, name, code, consent_at, consent_by },
}: {
  producer: Producer;
}): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const syncNow = useSyncNow();
  const known = useConsentRecords(id);
  if (!known || !consent_at) return null;
  const { users, erasure } = known;
  const say = (at: string, userId: string | null): string =>
    dotted(formatDay(at), users.find((user) => user.id === userId)?.name);

  async function exportAll(): Promise<void> {
    await device.sync();
    const held = await device.api.get<object>(`/api/producers/${id}/export`);
    const file = `producer-${code.replace(/[^\w-]/g, '_')}.json`;
    await saveFile(file, new TextEncoder().encode(JSON.stringify(held, null, 2)), 'application/json');
  }
  /**
   * Asks before erasing a producer who owes or is owed money, since afterwards nobody can tell whom to pay or
   * to ask.
   */
  async function mayLeaveBalance(): Promise<boolean> {
    const accounts = await readAccounts(device.db, id);
    const balances = accounts
      .filter(({ owed }) => Number(owed) !== 0)
      .map(
        ({ owed, currency }) =>
          `${Number(owed) < 0 ? t('The producer owes') : t('Owed to the producer')}: ${formatMoney(unsigned(owed), currency)}.`,
      );
    return (
      balances.length === 0 ||
      confirm({
        title: t('Their account is not settled'),
        text: [...balances, t('Settle it first, since their name and number go with the erasure.')].join(' '),
        yes: t('Go on anyway'),
        destructive: true,
      })
    );
  }
  async function erase(): Promise<void> {
    const question = {
      title: t('Erase {{name}} for good?', { name }),
      text: t(
        'Their name, details, plot boundaries, inspection notes and photos leave the server and every device. Weights, amounts and their region stay, so that stock and accounts still add up. This cannot be undone.',
      ),
      yes: t('Erase for good'),
      destructive: true,
    };
    if (
      (await mayLeaveBalance()) &&
      (await confirm(question)) &&
      (await tryAction(() => device.run(withdrawConsent, { producer_id: id })))
    )
      await syncNow();
  }
  return (
    <Card title={t('Consent')}>
      <Facts
        facts={[
          [t('Consent given'), say(consent_at, consent_by)],
          [t('Withdrawn and erased'), erasure && say(erasure.created_at, erasure.actor_id)],
        ]}
      />
      {can(withdrawConsent) && !erasure && (
        <Row wrap>
          <Button label={t('Export their data')} icon={Download} onPress={() => tryAction(exportAll)} />
          <Button label={t('Withdraw consent')} icon={Eraser} destructive onPress={erase} />
        </Row>
      )}
    </Card>
  );
}
