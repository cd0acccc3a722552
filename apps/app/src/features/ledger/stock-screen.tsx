import { closeDay } from '@trace/domain/buying/day-loads';
import { intakeLot } from '@trace/domain/exchange/intake';
import Boxes from 'lucide-react-native/icons/boxes';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Scale from 'lucide-react-native/icons/scale';
import Ship from 'lucide-react-native/icons/ship';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatQuantity, shownUnit } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListTile, MonthlyTrend } from '~/lists/figures';
import { Card } from '~/ui/card';
import { exportRows, quantityCells } from '~/ui/exported';
import { Item } from '~/ui/item';
import { Grid, TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { useClaimWords } from './claim-words';
import { LOT_STATE_LOOKS, ON_HOLD } from './labels';
import { sayLots, useLotList } from './lot-list';
import { sayShipments, useShipmentList } from './shipment-list';
import { lotsOfLine, useStockLines } from './stock-lines';

function StockFigures(): ReactNode {
  const stock = useLotList();
  const sent = useShipmentList();
  const tile = { definition: stock, measureAt: 0, count: sayLots };
  return (
    <>
      <Grid min={150} gap={12}>
        <ListTile {...tile} icon={Package} label={t('In stock')} values={{ state: 'in_stock' }} />
        <ListTile {...tile} icon={Truck} label={t('In transit')} values={{ state: 'in_transit' }} />
        <ListTile {...tile} icon={OctagonAlert} label={t('On hold')} values={{ held: 'yes' }} />
        <ListTile
          icon={Ship}
          label={t('Shipped this season')}
          definition={sent}
          values={{ period: 'this_season', direction: 'out' }}
          measureAt={0}
          count={sayShipments}
        />
      </Grid>
      <MonthlyTrend
        title={t('In and out')}
        lines={[
          { label: t('Came in'), color: 'primary', definition: stock, values: {}, measureAt: 1 },
          {
            label: t('Shipped'),
            color: 'border',
            definition: sent,
            values: { direction: 'out' },
            measureAt: 0,
          },
        ]}
      />
    </>
  );
}

export function StockScreen(): ReactNode {
  const { can, facilities, commodity } = useWorkplace();
  const sayClaim = useClaimWords();
  const lines = useStockLines();
  const exportStock =
    Boolean(lines?.length) &&
    exportRows(t('Stock'), lines ?? [], (line) => ({
      [t('Facility')]: facilities.find(({ id }) => id === line.place)?.name,
      [t('Commodity')]: commodity(line.commodity_id)?.name,
      [t('Grade')]: line.grade,
      [t('Certification')]: sayClaim(line),
      [t('Lots')]: line.lot_count,
      ...quantityCells(line.total_g, commodity(line.commodity_id)?.unit),
      [t('In transit')]: Boolean(line.is_coming),
      [t('On hold')]: Boolean(line.is_held),
    }));
  return (
    <Screen
      title={t('Stock')}
      subtitle={t('By facility, commodity, grade and certification')}
      primary={
        can(intakeLot) && { label: t('Take in from a supplier'), icon: PackagePlus, href: '/stock/intake' }
      }
      actions={[
        { label: t('Processes'), icon: Hourglass, href: '/processes' },
        { label: t('Batches'), icon: Boxes, href: '/batches' },
        { label: t('Credits'), icon: Scale, href: '/stock/credits' },
        { label: t('Recalls'), icon: OctagonAlert, href: '/recalls' },
        can(closeDay) && { label: t('Close the day'), icon: Truck, href: '/lots/close-day' },
        can(intakeLot) && { label: t('EPCIS file'), icon: FileUp, href: '/stock/epcis' },
        exportStock,
      ]}
    >
      {lines ? <StockFigures /> : <Loading />}
      {lines?.length === 0 && (
        <Empty
          icon={Warehouse}
          title={t('Nothing is in stock')}
          text={t('Buy, receive or take in goods, and they show here.')}
        />
      )}
      <TwoColumns>
        {facilities.map(({ id, name }) => {
          const here = lines?.filter(({ place }) => place === id) ?? [];
          return (
            here.length > 0 && (
              <Card key={id} list title={name}>
                {here.map((line) => (
                  <Item
                    key={JSON.stringify(line)}
                    title={dotted(commodity(line.commodity_id)?.name, line.grade)}
                    detail={dotted(sayClaim(line), plural(line.lot_count, '{{count}} lot', '{{count}} lots'))}
                    href={lotsOfLine(line)}
                    trailing={
                      <>
                        <Text variant="strong">
                          {formatQuantity(line.total_g, shownUnit(commodity(line.commodity_id)))}
                        </Text>
                        {line.is_coming ? <Badge {...LOT_STATE_LOOKS.in_transit} /> : null}
                        {line.is_held ? <Badge {...ON_HOLD} /> : null}
                      </>
                    }
                  />
                ))}
              </Card>
            )
          );
        })}
      </TwoColumns>
    </Screen>
  );
}
