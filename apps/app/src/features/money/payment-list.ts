import { matches } from '@trace/device/search';
import type { Payment } from '@trace/domain/money/records';
import { sql } from 'kysely';
import { rare, useCommonFacets, userFacet } from '~/features/base/facets';
import { plural, t } from '~/i18n/t';
import { facetOf, type ListDefinition, type Measure } from '~/lists/list-definition';
import { priced } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { METHOD_LABELS, PAYMENT_KIND_LABELS } from './labels';

const SORTS = { date: 'payments.at', producer: 'producers.search' } as const;

export type PaymentRow = Payment & Record<'producer' | 'code', string | null>;

export const sayEntries = (count: number): string => plural(count, '{{count}} entry', '{{count}} entries');

/** Every entry in producers' accounts besides purchases. A reversal is a negative one, so the sums are net. */
export function usePaymentList(): ListDefinition<PaymentRow> {
  const common = useCommonFacets();
  const sumOf = (label: string, kinds: string[]): Measure =>
    priced(label, sql`iif(payments.kind in (${sql.join(kinds)}), amount, null)`, sql`currency`);
  return {
    path: '/payments/entries',
    select: (db, { q }, sorting) =>
      db
        .selectFrom('payments')
        .leftJoin('producers', 'producers.id', 'producer_id')
        .selectAll('payments')
        .select(['producers.name as producer', 'producers.code'])
        .where('payments.deleted_at', 'is', null)
        .where(
          sql<boolean>`(${matches(q, 'producers.search')} or instr(upper(reference), ${q?.trim().toUpperCase() ?? ''}))`,
        )
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'payments.date' },
    facets: [
      common.section(),
      facetOf('kind', t('Kind'), 'payments.kind', {
        options: [{ value: 'paid_out', label: t('Paid out') }, ...optionsOf(PAYMENT_KIND_LABELS)],
        special: { paid_out: sql`payments.kind in ('payment', 'advance')` },
      }),
      facetOf('method', t('Method'), 'method', { options: optionsOf(METHOD_LABELS) }),
      userFacet('agent', t('Agent'), 'payments.actor_id'),
      common.producer,
      rare(common.village),
    ],
    measures: [
      sumOf(t('Paid out'), ['payment', 'advance']),
      sumOf(t('Deductions'), ['deduction']),
      sumOf(t('Premiums'), ['premium']),
    ],
  };
}
