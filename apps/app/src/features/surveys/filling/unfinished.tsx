import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { useFormHeads } from '../queries';
import { interviewHref, readInterviews } from './draft';

/** The forms that were begun on this device, or those of one form. */
export function Unfinished({ familyId }: { familyId?: string }): ReactNode {
  const heads = useFormHeads();
  const drafts = useLocal(['unfinished forms'], (db) => readInterviews(db))
    ?.map((draft) => ({ ...draft, form: heads?.find(({ id }) => id === draft.form_id) }))
    .filter(({ form }) => !familyId || form?.family_id === familyId);
  if (!drafts?.length) return null;
  return (
    <Card list title={t('Unfinished on this device')}>
      {drafts.map(({ id, subjectName, form, date }) => (
        <Item
          key={id}
          icon={ClipboardPen}
          title={subjectName}
          detail={dotted(form?.name, date && formatDay(date))}
          href={interviewHref(id)}
        />
      ))}
    </Card>
  );
}
