import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatMoment, formatQuantity, shownUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Text } from '~/ui/text';
import { useDeliveryNote } from './delivery-note';
import { EVENT_LOOKS, MAKER_LABELS } from './labels';
import type { LotRow } from './lot-rows';
import { sayMeasures } from './measure-fields';
import { useLotEvents } from './queries';

export function LotHistory({ lot }: { lot: LotRow }): ReactNode {
  const { facility } = useWorkplace();
  const deliveryNote = useDeliveryNote();
  const events = useLotEvents(lot.id);
  const quantity = (grams: number): ReactNode => (
    <Text variant="strong">{formatQuantity(grams, shownUnit(lot))}</Text>
  );
  const hasOwnFirstEvent = lot.made_by === 'transform' || lot.made_by === 'receipt';
  const deliveryId =
    lot.state === 'dispatched' && events?.filter(({ kind }) => kind === 'dispatch').pop()?.delivery_id;
  return (
    <Card
      list
      action={deliveryId ? deliveryNote(deliveryId) : false}
      title={deliveryId ? t('History') : undefined}
    >
      {!hasOwnFirstEvent && (
        <Item
          icon={Package}
          title={t(MAKER_LABELS[lot.made_by])}
          detail={dotted(sayProducer(lot.producer) ?? lot.supplier, formatMoment(lot.made_at))}
          trailing={quantity(lot.qty_g)}
        />
      )}
      {events?.map((event) => {
        const route = [facility(event.from_facility)?.name, facility(event.to_facility)?.name]
          .filter(Boolean)
          .join(' → ');
        const [linked, ...others] = event.linked_lot_ids;
        return (
          <Item
            key={event.id}
            icon={EVENT_LOOKS[event.kind].icon}
            title={
              event.kind === 'reverse' && event.corrects_id
                ? t('Write-off undone')
                : t(EVENT_LOOKS[event.kind].label)
            }
            detail={`${dotted(route, event.partner, event.note, sayMeasures(event))}\n${dotted(formatMoment(event.at), event.actor)}`}
            trailing={quantity(event.qty_g)}
            href={linked && others.length === 0 ? `/lots/${linked}` : undefined}
          />
        );
      })}
    </Card>
  );
}
