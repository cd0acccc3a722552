import { addPartner } from '@trace/domain/base/organizations/partners';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { usePartners } from '~/features/exchange/shipments/queries';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

export function PartnerInvitations(): ReactNode {
  const { can } = useWorkplace();
  const partners = usePartners();
  if (!can(addPartner)) return null;
  return partners
    .filter(({ added_by_them, added_by_us }) => added_by_them && !added_by_us)
    .map(({ id, name }) => (
      <Notice key={id} action={{ label: t('Open the invitation'), href: `/settings/partners?edit=${id}` }}>
        {t('{{name}} invites you to be partners.', { name })}
      </Notice>
    ));
}
