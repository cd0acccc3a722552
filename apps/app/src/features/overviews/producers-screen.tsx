import { producerCommands } from '@trace/domain/farms/producers/commands';
import { producers } from '@trace/domain/farms/producers/records';
import { moveMembers } from '@trace/domain/farms/producers/sections';
import type { Status } from '@trace/domain/farms/producers/status';
import { setStatus } from '@trace/domain/standings/set-status';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useCustomColumns } from '~/features/base/custom-fields/in-lists';
import { GENDER_LABELS, sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { usePrintCards } from '~/features/printing/producer-cards';
import { producerFamilyOptions } from '~/features/standards/queries';
import { useStandardFilter } from '~/features/standards/standard-filter';
import { StatusFields } from '~/features/standings/status-dialog';
import { PickerField } from '~/forms/fields';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { namedOptions } from '~/ui/choice';
import { dateCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { useProducerList } from './producer-list';
import { ProducerDetail } from './producer-screen';

export function ProducersScreen(): ReactNode {
  const { can, reads, ownSections } = useWorkplace();
  const params = useListParams('name');
  const { status, standard } = params.values;
  const list = useList(useProducerList(standard), params);
  const standardFilter = useStandardFilter(producerFamilyOptions);
  const customColumns = useCustomColumns('producers');
  const printCards = usePrintCards(list.read);
  const isArchive = status === 'archived';
  const badge = (row: { status: Status | null }): ReactNode =>
    row.status && <Badge {...STATUS_LOOKS[row.status]} />;

  return (
    <ListScreen
      title={t('Producers')}
      count={(total) => plural(total, '{{count}} producer', '{{count}} producers')}
      primary={
        can(producerCommands.create) && { label: t('Add producer'), icon: Plus, href: '/producers/new' }
      }
      actions={[
        can(producerCommands.create) && { label: t('Import'), icon: FileUp, href: '/import/producers' },
        can(producerCommands.create) &&
          (list.total ?? 0) > 1 && { label: t('Duplicates'), icon: Merge, href: '/producers/duplicates' },
      ]}
      records="producers"
      search={t('Search by name or code')}
      list={list}
      filters={[standardFilter]}
      rowActions={[!isArchive && printCards]}
      changes={[
        !isArchive &&
          can(moveMembers) &&
          ownSections.length > 0 && {
            label: t('Move to a section'),
            icon: Users,
            command: moveMembers,
            fields: (form) => (
              <PickerField
                form={form}
                name="section_id"
                label={t('Section')}
                options={namedOptions(ownSections)}
              />
            ),
            dataOf: ({ id }) => ({ producer_ids: [id] }),
          },
        !isArchive &&
          can(setStatus) && {
            label: t('Set the status'),
            icon: BadgeCheck,
            command: setStatus,
            fields: (form) => <StatusFields form={form} />,
            dataOf: ({ id }) => ({ producer_id: id }),
          },
        can(producerCommands.archive) && {
          label: isArchive ? t('Restore') : t('Archive'),
          icon: isArchive ? ArchiveRestore : Archive,
          command: isArchive ? producerCommands.restore : producerCommands.archive,
          dataOf: ({ id }) => ({ id }),
        },
      ]}
      columns={[
        { title: t('Name'), sort: 'name', width: 190, cell: (row) => sayProducer(row.name) },
        { title: t('Code'), sort: 'code', width: 90, cell: (row) => row.code },
        { title: t('Status'), sort: 'status', width: 130, cell: badge },
        { title: t('Village'), sort: 'village', width: 120, cell: (row) => row.village },
        { title: t('Region'), sort: 'region', width: 120, cell: (row) => row.region },
        { title: t('Section'), sort: 'group', width: 140, cell: (row) => row.group },
        {
          title: t('Gender'),
          width: 90,
          isExtra: true,
          cell: (row) => row.gender && t(GENDER_LABELS[row.gender]),
        },
        reads(producers, 'mobile_money') && {
          title: t('Mobile money number'),
          width: 160,
          isExtra: true,
          cell: (row) => row.mobile_money,
        },
        {
          title: t('Registered on'),
          width: 100,
          isExtra: true,
          cell: (row) => row.created_at && formatDay(row.created_at),
          exported: (row) => dateCell(row.created_at),
        },
        ...customColumns,
      ]}
      item={(row) => ({
        title: sayProducer(row.name),
        detail: dotted(row.code, row.village),
        trailing: badge(row),
      })}
      empty={{
        icon: Users,
        title: t('No producers yet'),
        text: t('Add the farmers whom you buy from. It works without a signal.'),
      }}
      href={({ id }) => `/producers/${id}`}
      detail={(id) => <ProducerDetail id={id} />}
    />
  );
}
