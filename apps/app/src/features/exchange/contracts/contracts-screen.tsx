import { contractCommands } from '@trace/domain/exchange/contracts/commands';
import { contracts } from '@trace/domain/exchange/contracts/records';
import { toKg } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell, type Cells } from '~/ui/exported';
import type { ItemProps } from '~/ui/item';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { ContractEditor } from './contract-editor';
import { useContractList } from './contract-list';
import { ContractDetail, sayParty } from './contract-screen';
import { CONTRACT_SIDES, contractLook } from './labels';
import { useContractQuantity, type ContractRow } from './queries';

const cellsOf = (row: ContractRow, today: string): Cells => ({
  [t('Contract number')]: row.reference,
  [t('Direction')]: t(CONTRACT_SIDES[row.direction]),
  [t('Buyer or supplier')]: row.party,
  [t('State')]: t(contractLook(row, today).label),
  [t('Commodity')]: row.commodity_name,
  [`${t('Quantity')} (kg)`]: toKg(row.qty_g),
  [`${t('Delivered')} (kg)`]: toKg(row.delivered_g),
  [`${t('On its way')} (kg)`]: toKg(row.on_way_g),
  [`${t('Left to deliver')} (kg)`]: toKg(row.left_g),
  [t('Price per kg')]: Number(row.price_per_kg) || null,
  [t('Premium')]: Number(row.premium_per_kg) || null,
  [t('Currency')]: row.currency,
  [t('First day')]: dateCell(row.starts),
  [t('Last day')]: dateCell(row.ends),
});

function useContractItem(): (row: ContractRow) => ItemProps {
  const say = useContractQuantity();
  const today = useToday();
  return (row) => ({
    title: sayParty(row),
    detail: dotted(
      row.reference,
      row.commodity_name,
      t('{{quantity}} left', { quantity: say(row, row.left_g) }),
    ),
    trailing: <Badge {...contractLook(row, today)} />,
  });
}

export function ContractsScreen(): ReactNode {
  const { can } = useWorkplace();
  const say = useContractQuantity();
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  const list = useList(useContractList(), useListParams('-ends'));
  return (
    <>
      <ListScreen
        title={t('Contracts')}
        back="/shipments"
        count={(total) => plural(total, '{{count}} contract', '{{count}} contracts')}
        primary={
          can(contractCommands.create) && {
            label: t('New contract'),
            icon: Plus,
            onPress: () => setAdding(true),
          }
        }
        actions={[useArchivedLink(contracts)]}
        search={t('Search by number or business')}
        list={list}

        columns={[
          { title: t('Contract number'), sort: 'reference', width: 150, cell: (row) => row.reference },
          { title: t('State'), width: 170, cell: (row) => <Badge {...contractLook(row, today)} /> },
          {
            title: t('Left to deliver'),
            sort: 'left',
            width: 120,
            isFigure: true,
            cell: (row) => say(row, row.left_g),
          },
          { title: t('Buyer or supplier'), width: 220, cell: sayParty },
          { title: t('Commodity'), width: 150, cell: (row) => row.commodity_name },
          {
            title: t('Quantity'),
            sort: 'quantity',
            width: 100,
            isFigure: true,
            cell: (row) => say(row, row.qty_g),
          },
          {
            title: t('Last day'),
            sort: 'ends',
            width: 110,
            isFigure: true,
            cell: (row) => formatDay(row.ends),
          },
        ]}
        exported={(row) => cellsOf(row, today)}
        item={useContractItem()}
        empty={{
          icon: FilePenLine,
          title: t('No contracts yet'),
          text: t('Note what you have agreed to sell or buy. Shipments then fill it.'),
        }}
        href={({ id }) => `/contracts/${id}`}
        detail={(id) => <ContractDetail id={id} />}
      />
      {isAdding && (
        <ContractEditor onSaved={(id) => router.push(`/contracts/${id}`)} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
