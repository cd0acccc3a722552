import { personCommands } from '@trace/domain/fair-work/people';
import { people, type Person } from '@trace/domain/fair-work/records';
import { fullTimeWage, wageLevelOf } from '@trace/domain/fair-work/work';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { useArchivedLink } from '~/forms/use-archive';
import { dotted, formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import type { ItemProps } from '~/ui/item';
import { useListParams } from '~/ui/list-params';
import { WAGE_LOOKS } from './labels';
import { PersonEditor, personItem } from './people';
import { usePeopleList, type ListedPerson } from './people-list';
import { useRules } from './queries';

export function PeopleScreen(): ReactNode {
  const { can, hasAllSections, facility } = useWorkplace();
  const rulesOf = useRules();
  const today = useToday();
  const [open, setOpen] = useState<{ stored?: Person }>();
  const list = useList(usePeopleList(), useListParams(''));
  const itemOf = (row: ListedPerson): ItemProps => personItem(row, rulesOf?.(row.country), today);
  const placeOf = (row: ListedPerson): string | undefined => row.producer ?? facility(row.facility_id)?.name;
  const monthlyOf = (row: ListedPerson): number | undefined =>
    rulesOf && fullTimeWage(row, rulesOf(row.country));

  return (
    <>
      <ListScreen
        title={t('People')}
        back="/fair-work"
        count={(total) => plural(total, '{{count}} person', '{{count}} people')}
        primary={
          can(personCommands.create) &&
          hasAllSections && { label: t('Add a site’s worker'), icon: Plus, onPress: () => setOpen({}) }
        }
        actions={[useArchivedLink(people)]}
        search={t('Search by name')}
        list={list}

        columns={[
          { title: t('Name'), width: 180, cell: (row) => row.name },
          { title: t('Farm or site'), width: 180, cell: placeOf },
          { title: t('Details'), width: 280, cell: (row) => itemOf(row).detail },
          {
            title: t('Full-time wage for a month'),
            width: 150,
            isFigure: true,
            cell: (row) => monthlyOf(row) !== undefined && formatNumber(monthlyOf(row) ?? 0, 0),
            exported: monthlyOf,
          },
          {
            title: t('Wage'),
            width: 200,
            cell: (row) => itemOf(row).trailing,
            exported(row) {
              const level = rulesOf && wageLevelOf(row, rulesOf(row.country));
              return level && t(WAGE_LOOKS[level].label);
            },
          },
        ]}
        item={(row) => ({ ...itemOf(row), title: dotted(row.name, placeOf(row)) })}
        empty={{
          icon: Users,
          title: t('Nobody is registered yet'),
          text: t('Add household members and farm workers on a producer’s page.'),
        }}
        onOpen={(stored) => can(personCommands.update) && setOpen({ stored })}
      />
      {open && <PersonEditor {...open} at={{ kind: 'worker' }} onClose={() => setOpen(undefined)} />}
    </>
  );
}
