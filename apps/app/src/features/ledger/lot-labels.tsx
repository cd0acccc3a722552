import { lotUrl } from '@trace/domain/ledger/label';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { printTags } from '~/features/printing/tags';
import { t } from '~/i18n/t';
import { Button, type Action } from '~/ui/button';
import { confirm, tryAction } from '~/ui/overlays';
import { useLabelLines } from './label-lines';
import type { LotRow } from './lot-rows';

const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|$)/;

/** The action that prints the labels of the lots that `read` gives. */
export function usePrintLabels(
  read: (limit: number) => Promise<readonly LotRow[]>,
  label = t('Print labels'),
): Action {
  const { publicUrl = '' } = useSyncStatus();
  const linesOf = useLabelLines();
  async function print(): Promise<void> {
    const warning = {
      title: t('These labels will not open on other phones'),
      text: t(
        'They point to {{address}}, which only the server itself can reach. The app can still scan them. Ask an admin to set PUBLIC_URL.',
        { address: publicUrl },
      ),
      yes: t('Print anyway'),
    };
    if (LOOPBACK.test(publicUrl) && !(await confirm(warning))) return;
    await printTags(t('Lot labels'), async (limit) =>
      (await read(limit)).map((lot) => ({
        qr: lotUrl(publicUrl, lot),
        title: lot.code,
        lines: Object.values(linesOf(lot)),
      })),
    );
  }
  return { label, icon: Printer, onPress: () => tryAction(print) };
}

export function PrintLabelButton({ lot }: { lot: LotRow }): ReactNode {
  return <Button {...usePrintLabels(async () => [lot], t('Print label'))} />;
}
