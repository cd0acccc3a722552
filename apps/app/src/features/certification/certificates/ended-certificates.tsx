import { endedCertificates } from '@trace/domain/certification/certificates';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { standardName, useStandards, useToday } from '../queries';

/** Stays until the next certificate is recorded, or the ended one is archived. */
export function EndedCertificates(): ReactNode {
  const [standards, today] = [useStandards(), useToday()];
  const held = useLocal(['all certificates'], (db) => db.selectFrom('certificates').selectAll().execute());
  return endedCertificates(held ?? [], today).map(({ id, standard_id, valid_until }) => (
    <Notice
      key={id}
      tone="bad"
      title={t('The {{standard}} certificate ended on {{day}}', {
        standard: standardName(standards, standard_id),
        day: formatDay(valid_until),
      })}
    >
      {t(
        'Purchases still earn its claim from the members’ standings. Record the new certificate or, if there is none, set their statuses in bulk.',
      )}
    </Notice>
  ));
}
