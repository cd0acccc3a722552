import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

export function HoldNotices({ recallIds }: { recallIds: string[] }): ReactNode {
  const recalls = useLocal(['holds', recallIds], (db) =>
    db.selectFrom('recalls').select(['id', 'notice']).where('id', 'in', recallIds).execute(),
  );
  if (recallIds.length === 0) return null;
  if (recalls?.length === 0)
    return (
      <Notice tone="bad" title={t('On hold under a recall')}>
        {t('It began in another section. Ask a manager what to do with these goods.')}
      </Notice>
    );
  return recalls?.map(({ id, notice }) => (
    <Notice
      key={id}
      tone="bad"
      title={t('On hold under a recall')}
      action={{ label: t('Open the recall'), href: `/recalls/${id}` }}
    >
      {notice}
    </Notice>
  ));
}
