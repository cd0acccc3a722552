import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { useHolds } from './queries';

export function HoldNotices({ recallIds }: { recallIds: string[] }): ReactNode {
  const recalls = useHolds(recallIds);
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
