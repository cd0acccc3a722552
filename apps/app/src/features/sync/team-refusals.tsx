import type { Details, RefusalCode } from '@trace/domain/engine/refusals';
import type { ReactNode } from 'react';
import { useLocal, useOnline } from '~/data/queries';
import { dotted, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item, NoItems } from '~/ui/item';
import { Online } from '~/ui/states';
import { readNames, subjectOf } from './entry-names';
import { commandLabel, sayRefusal } from './labels';

interface Logged {
  id: string;
  type: string;
  user_id: string;
  acted_at: string;
  code: RefusalCode;
  details: Details;
  data: Record<string, unknown> | null;
}

/** For managers: what the server did not apply, from anyone's device. */
export function TeamRefusals(): ReactNode {
  const log = useOnline<{ items: Logged[] }>('/api/changes?applied=false&limit=30');
  const names = useLocal(['refusal names', log.dataUpdatedAt], (db) => readNames(db, log.data ?? [])) ?? {};
  return (
    <Online query={log}>
      {({ items }) => (
        <Card list title={t('Recently refused, from all devices')}>
          {items
            .filter(({ code }) => code !== 'handed_in')
            .map((change) => (
              <Item
                key={change.id}
                title={dotted(commandLabel(change.type), subjectOf(change.data ?? {}, names))}
                detail={`${dotted(names[change.user_id], formatMoment(change.acted_at))}\n${sayRefusal(change.type, change.code, change.details)}`}
              />
            ))}
          {items.length === 0 && <NoItems>{t('The server has accepted every change.')}</NoItems>}
        </Card>
      )}
    </Online>
  );
}
