import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Screen } from '~/ui/screen';
import { AuditWork } from './audit-work';

export function AuditsScreen(): ReactNode {
  return (
    <Screen title={t('Audits')}>
      <AuditWork />
    </Screen>
  );
}
