import { closeCorrectiveAction } from '@trace/domain/inspections/corrective-actions';
import type { CorrectiveAction } from '@trace/domain/inspections/records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { ACTION_LOOKS } from '~/features/standards/labels';
import { TextField } from '~/forms/fields';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { useActionList } from './inspection-lists';

type State = CorrectiveAction['state'];

const badge = ({ state }: { state: State }): ReactNode => <Badge {...ACTION_LOOKS[state]} />;

export function ActionsScreen(): ReactNode {
  const params = useListParams('due');
  const { state } = params.values;
  const { can } = useWorkplace();
  const list = useList(useActionList(), params);
  return (
    <ListScreen
      title={t('Corrective actions')}
      back="/inspections"
      count={(total) =>
        state
          ? plural(total, '{{count}} action', '{{count}} actions')
          : t('{{count}} not done yet', { count: total })
      }
      search={t('Search by name or code')}
      ages
      list={list}
      changes={[
        can(closeCorrectiveAction) && {
          label: t('Mark as done'),
          icon: CircleCheck,
          command: closeCorrectiveAction,
          fields: (form) => <TextField form={form} name="evidence" label={t('Evidence')} multiline />,
          dataOf: ({ id }) => ({ id }),
        },
      ]}
      columns={[
        { title: t('Producer or site'), width: 140, cell: (row) => sayProducer(row.name) },
        {
          title: t('Due'),
          sort: 'due',
          width: 90,
          cell: (row) => formatDay(row.due),
          exported: (row) => dateCell(row.due),
        },
        { title: t('State'), width: 95, cell: badge },
        { title: t('Action'), width: 320, cell: (row) => row.text },
      ]}
      item={(row) => ({
        title: sayProducer(row.name),
        detail: dotted(formatDay(row.due), row.text),
        trailing: badge(row),
      })}
      empty={{
        icon: Wrench,
        title: t('Nothing to put right'),
        text: t('A manager asks for these when reviewing an inspection.'),
        action: { label: t('Show those that are done'), onPress: () => params.set({ state: 'done' }) },
      }}
      href={({ inspection_id }) => `/inspections/${inspection_id}`}
    />
  );
}
