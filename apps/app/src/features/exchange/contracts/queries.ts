import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type { Contract } from '@trace/domain/exchange/contracts/records';
import { toKg } from '@trace/domain/values/quantity';
import { sql, type SelectQueryBuilder } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatDay, formatNumber, formatQuantity, shownUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Option } from '~/ui/choice';

/** `party` is the name of the other side. */
export type ContractRow = Contract & { party: string | null };

export const PARTY = sql<string | null>`coalesce(
  (select name from partners where partner_org_id = contracts.partner_org_id), (select name from buyers where id = buyer_id))`;

export const selectContracts = (db: LocalDb): SelectQueryBuilder<Tables, 'contracts', ContractRow> =>
  db.selectFrom('contracts').selectAll().select(PARTY.as('party')) as never;

export const useContract = (id: string | null | undefined): Local<ContractRow> =>
  useLocal(['contract', id], (db) =>
    selectContracts(db)
      .where('id', '=', id ?? '')
      .executeTakeFirst(),
  );

/** In the unit that its commodity is weighed in. A contract counts mass, also of goods in litres. */
export function useContractQuantity(): (contract: Contract, grams: number) => string {
  const { commodity } = useWorkplace();
  return ({ commodity_id }, grams) => {
    const unit = shownUnit(commodity(commodity_id));
    if (typeof unit !== 'object') return formatQuantity(grams, unit === 'l' ? 'kg' : unit);
    // A buyer weighs in kilograms, which come to no round figure in the seller's unit.
    return `${formatNumber(toKg(grams) / unit.size, 2)}\u00a0${unit.symbol}`;
  };
}

/** The sales to a partner or a buyer that have something left to deliver, and the one that is chosen. */
export function useContractOptions(
  partyId: string | null | undefined,
  chosenId: string | null | undefined,
): Option[] {
  const say = useContractQuantity();
  const found = useLocal(['contract options', partyId], (db) =>
    selectContracts(db)
      .where(sql`coalesce(partner_org_id, buyer_id)`, '=', partyId ?? '')
      .where('direction', '=', 'out')
      .orderBy('ends')
      .execute(),
  );
  return (found ?? [])
    .filter(
      ({ id, left_g, state, deleted_at }) =>
        id === chosenId || (left_g > 0 && state !== 'declined' && !deleted_at),
    )
    .map((contract) => ({
      value: contract.id,
      label: dotted(contract.reference, t('{{quantity}} left', { quantity: say(contract, contract.left_g) })),
      detail: dotted(contract.commodity_name, `${formatDay(contract.starts)} – ${formatDay(contract.ends)}`),
    }));
}
