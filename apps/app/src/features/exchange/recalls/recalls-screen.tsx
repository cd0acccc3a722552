import { issueRecall } from '@trace/domain/exchange/recall';
import type { Recall } from '@trace/domain/ledger/records';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useBackToStock } from '~/features/ledger/stock-back';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { RECALL_LIST } from './recall-list';
import { RecallDetail, sayIssuer } from './recall-screen';

export function RecallsScreen(): ReactNode {
  const { can } = useWorkplace();
  const list = useList(RECALL_LIST, useListParams('-at'));
  return (
    <ListScreen<Recall>
      title={t('Recalls')}
      back={useBackToStock('/recalls')}
      count={(total) => plural(total, '{{count}} recall', '{{count}} recalls')}
      primary={can(issueRecall) && { label: t('Start a recall'), icon: OctagonAlert, href: '/recalls/new' }}
      list={list}

      columns={[
        { title: t('Notice'), width: 280, cell: (row) => row.notice },
        {
          title: t('Date'),
          sort: 'at',
          width: 100,
          cell: (row) => formatDay(row.at),
          exported: (row) => dateCell(row.at),
        },
        { title: t('Source'), width: 170, cell: sayIssuer },
      ]}
      item={(row) => ({
        icon: OctagonAlert,
        title: row.notice,
        detail: dotted(sayIssuer(row), formatDay(row.at)),
      })}
      empty={{
        icon: ShieldCheck,
        title: t('No recalls'),
        text: t('Those that your IMS manager issues show here, and those that reach goods you bought.'),
      }}
      href={({ id }) => `/recalls/${id}`}
      detail={(id) => <RecallDetail id={id} />}
    />
  );
}
