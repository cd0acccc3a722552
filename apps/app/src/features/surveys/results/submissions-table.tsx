import { answersOf } from '@trace/domain/forms/classes';
import { isQuestion, own } from '@trace/domain/forms/definition';
import type { Asked } from '@trace/domain/forms/results';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { SearchInput } from '~/ui/input';
import { Column } from '~/ui/layout';
import type { ListParams } from '~/ui/list-params';
import { Empty } from '~/ui/states';
import { Badge, type StatusLook } from '~/ui/status';
import { Table } from '~/ui/table';
import { useLayout } from '~/ui/theme';
import { answerText, plainLabel } from '../answer-text';
import { useSubmissions } from './queries';

export const VOID: StatusLook = { label: msg('Void'), tone: 'neutral', icon: Ban };

/** With as many of the first questions as there is room for. The export has them all. */
export function SubmissionsTable({
  familyId,
  asked,
  subject,
  params: { sorting },
}: {
  familyId: string;
  asked: readonly Asked[];
  subject: string;
  params: ListParams;
}): ReactNode {
  const { isWide } = useLayout();
  const [search, setSearch] = useState('');
  const listing = useSubmissions(familyId, search, sorting);
  type Row = NonNullable<typeof listing.rows>[number];
  const questions = asked.filter(({ path, slot }) => path.length === 0 && isQuestion(slot.item)).slice(0, 10);
  const answerColumn = ({
    form,
    slot: { item },
  }: Asked): { title: string; width: number; cell: (row: Row) => string } => ({
    title: plainLabel(item).replace(/^(.{44}).{3,}/s, '$1…'),
    width: 140,
    cell(row) {
      const text = own(answersOf(row), item.name);
      return typeof text === 'string' ? answerText(form, item, text, '') : '';
    },
  });
  return (
    <>
      <Column style={isWide ? { maxWidth: 360 } : { paddingHorizontal: 16 }}>
        <SearchInput label={t('Search by name or code')} value={search} onChangeText={setSearch} />
      </Column>
      <Table
        {...{ listing, sorting }}
        columns={[
          { title: subject, sort: 'subject', width: 170, cell: (row) => row.subject },
          {
            title: t('Date'),
            sort: 'date',
            width: 100,
            cell: (row) => (row.deleted_at ? <Badge {...VOID} /> : formatDay(row.date)),
          },
          { title: t('Filled in by'), sort: 'by', width: 120, cell: (row) => row.filled_by },
          ...questions.map(answerColumn),
        ]}
        item={(row) => ({
          title: row.subject ?? '',
          detail: dotted(formatDay(row.date), row.filled_by),
          trailing: row.deleted_at && <Badge {...VOID} />,
          opens: true,
        })}
        onOpen={({ id }) => router.push(`/submissions/${id}`)}
        empty={<Empty icon={ClipboardList} title={search ? t('Nothing matches') : t('No answers yet')} />}
      />
    </>
  );
}
