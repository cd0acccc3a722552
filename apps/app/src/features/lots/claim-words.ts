import type { Claimed } from '@trace/domain/certification/claims';
import { useLocal } from '~/data/queries';
import { dotted, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';

/** Words the shares of some goods in one line. */
export function useClaimWords(): (claimed: Claimed) => string {
  const standards = useLocal(['standard names'], (db) =>
    db.selectFrom('standards').select(['family_id', 'name']).execute(),
  );
  const names = new Map(standards?.map(({ family_id, name }) => [family_id, name]));
  return ({ certified_share, claims }) =>
    dotted(
      ...Object.entries(claims).map(
        ([id, share]) => names.has(id) && `${names.get(id)} ${formatShare(share)}`,
      ),
    ) ||
    (certified_share > 0 ? t('{{share}} certified', { share: formatShare(certified_share) }) : t('No claim'));
}
