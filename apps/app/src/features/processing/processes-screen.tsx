import { openProcess } from '@trace/domain/processing/processes';
import { toKg } from '@trace/domain/values/quantity';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { PROCESS_LOOKS } from '~/features/ledger/labels';
import { useBackToStock } from '~/features/ledger/stock-back';
import { dotted, formatDay, formatQuantity, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell, inPercent, percentCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { useProcessList } from './process-list';
import { ProcessDetail } from './process-screen';

export function ProcessesScreen(): ReactNode {
  const { can, facility } = useWorkplace();
  const list = useList(useProcessList(), useListParams('-opened'));
  return (
    <ListScreen
      title={t('Processes')}
      back={useBackToStock('/processes')}
      count={(total) => plural(total, '{{count}} process', '{{count}} processes')}
      primary={can(openProcess) && { label: t('Start a process'), icon: Plus, href: '/processes/new' }}
      actions={[
        can(openProcess) && { label: t('Blend or process lots'), icon: Merge, href: '/lots/transform' },
      ]}
      ages
      list={list}

      columns={[
        { title: t('Process'), width: 130, cell: (row) => row.name },
        { title: t('State'), width: 115, cell: (row) => <Badge {...PROCESS_LOOKS[row.state]} /> },
        {
          title: t('In'),
          width: 95,
          isFigure: true,
          cell: (row) => formatQuantity(row.input_g),
          exported: (row) => ({ [`${t('In')} (kg)`]: toKg(row.input_g) }),
        },
        {
          title: t('Yield'),
          width: 70,
          isFigure: true,
          cell: (row) => row.output_g !== null && formatShare(row.output_g / row.input_g),
          exported: ({ input_g, output_g }) => ({
            [`${t('Out')} (kg)`]: output_g && toKg(output_g),
            [inPercent(t('Yield'))]: output_g && percentCell(output_g / input_g),
          }),
        },
        { title: t('Facility'), width: 180, cell: (row) => facility(row.facility_id)?.name },
        {
          title: t('Started'),
          sort: 'opened',
          width: 100,
          isFigure: true,
          cell: (row) => formatDay(row.opened_at),
          exported: (row) => dateCell(row.opened_at),
        },
      ]}
      item={(row) => ({
        title: row.name,
        detail: dotted(facility(row.facility_id)?.name, formatDay(row.opened_at)),
        trailing: (
          <>
            <Text variant="strong">{formatQuantity(row.input_g)}</Text>
            <Badge {...PROCESS_LOOKS[row.state]} />
          </>
        ),
      })}
      empty={{
        icon: Hourglass,
        title: t('No processes yet'),
        text: t(
          'Start one for work that takes days, such as drying. It takes inputs until you weigh what comes out.',
        ),
      }}
      href={({ id }) => `/processes/${id}`}
      detail={(id) => <ProcessDetail id={id} />}
    />
  );
}
