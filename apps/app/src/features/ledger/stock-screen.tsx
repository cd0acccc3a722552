import Scale from 'lucide-react-native/icons/scale';
import { closeDay } from '@trace/domain/buying/day-loads';
import { intakeLot } from '@trace/domain/exchange/intake';
import { sql } from 'kysely';
import Boxes from 'lucide-react-native/icons/boxes';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatQuantity, shownUnit } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { exportRows, quantityCells } from '~/ui/exported';
import { Item } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { useClaimWords } from './claim-words';
import { LOT_STATE_LOOKS, ON_HOLD } from './labels';

export function StockScreen(): ReactNode {
  const [{ can, facilities, commodity }, sayClaim] = [useWorkplace(), useClaimWords()];
  const lines = useLocal(['stock lines'], (db) =>
    db
      .selectFrom('lots')
      .select(['commodity_id', 'grade', 'certified_share', 'claims', 'physical_claim'])
      .select([
        sql<string>`coalesce(to_facility, facility_id)`.as('place'),
        sql<number>`to_facility is not null`.as('is_coming'),
        sql<number>`hold_ids <> '[]'`.as('is_held'),
        sql<number>`sum(remaining_g)`.as('total_g'),
        sql<number>`count(*)`.as('lot_count'),
      ])
      .where('remaining_g', '>', 0)
      .groupBy([
        'place',
        'is_coming',
        'is_held',
        'commodity_id',
        'grade',
        'certified_share',
        'claims',
        'physical_claim',
      ])
      .orderBy('is_coming')
      .orderBy('total_g', 'desc')
      .execute(),
  );
  const exportStock =
    Boolean(lines?.length) &&
    exportRows(t('Stock'), lines ?? [], (line) => ({
      [t('Facility')]: facilities.find(({ id }) => id === line.place)?.name,
      [t('Commodity')]: commodity(line.commodity_id)?.name,
      [t('Grade')]: line.grade,
      [t('Claim')]: sayClaim(line),
      [t('Lots')]: line.lot_count,
      ...quantityCells(line.total_g, commodity(line.commodity_id)?.unit),
      [t('In transit')]: Boolean(line.is_coming),
      [t('On hold')]: Boolean(line.is_held),
    }));
  return (
    <Screen
      title={t('Stock')}
      subtitle={t('By facility, commodity, grade and claim')}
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
      {!lines && <Loading />}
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
                    href={`/lots?commodity=${line.commodity_id}&${line.is_coming ? 'state=in_transit' : `state=in_stock&facility=${id}`}`}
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
