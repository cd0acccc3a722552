import { cardLink } from '@trace/domain/farms/producers/card';
import type { Producer } from '@trace/domain/farms/producers/records';
import IdCard from 'lucide-react-native/icons/id-card';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import type { Action } from '~/ui/button';
import { tryAction } from '~/ui/overlays';
import { printTags, type Tag } from './tags';

type Holder = Pick<Producer, 'id' | 'name' | 'code' | 'village'>;

/** The action that prints a card for each producer that `read` gives. */
export function usePrintCards(
  read: (limit: number) => Promise<readonly Holder[]>,
  label = t('Print cards'),
): Action {
  const { org } = useWorkplace();
  const cardOf = ({ id, name, code, village }: Holder): Tag => ({
    qr: cardLink(id),
    title: name,
    lines: [code, village, org.name],
  });
  const print = (): Promise<void> =>
    printTags(t('Producer cards'), async (limit) => (await read(limit)).map(cardOf));
  return { label, icon: IdCard, onPress: () => tryAction(print) };
}
