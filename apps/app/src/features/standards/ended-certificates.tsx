import { certificateCommands } from '@trace/domain/standards/certificates';
import { endedCertificates } from '@trace/domain/standards/validity';
import { monthsAfter } from '@trace/domain/values/calendar';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { standardName, useEveryCertificate, useStandards } from './queries';

/**
 * Warns from a month before a certificate ends until the next one is recorded. With `linked`, it has a link
 * to the certificates.
 */
export function EndedCertificates({ linked }: { linked?: boolean }): ReactNode {
  const { can, liveFacilities } = useWorkplace();
  const standards = useStandards();
  const held = useEveryCertificate() ?? [];
  const today = useToday();
  if (!can(certificateCommands.create)) return null;
  const ending = [monthsAfter(today, 1), today].flatMap((day) => endedCertificates(held, day));
  return [...new Map(ending.map((last) => [`${last.standard_id} ${last.facility_id}`, last])).values()].map(
    ({ id, standard_id, facility_id, valid_until }) => {
      const site = liveFacilities.find((each) => each.id === facility_id);
      if (facility_id && !site) return null;
      const details = { standard: standardName(standards, standard_id), day: formatDay(valid_until) };
      const hasEnded = valid_until < today;
      return (
        <Notice
          key={id}
          tone={hasEnded ? 'bad' : 'warn'}
          title={
            hasEnded
              ? t('The {{standard}} certificate ended on {{day}}', details)
              : t('The {{standard}} certificate ends on {{day}}', details)
          }
          action={linked ? { label: t('Open certificates'), href: '/compliance/certificates' } : undefined}
        >
          {site
            ? t('It is the certificate of {{site}}. Record the next one when you have it.', {
                site: site.name,
              })
            : t(
                'Purchases after that day are not certified under it. Record the next certificate, and those that it covers become certified.',
              )}
        </Notice>
      );
    },
  );
}
