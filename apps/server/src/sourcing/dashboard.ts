import { periodsOffered, periodWithKey, seasonOn, type Period } from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { claimableShare, type ClaimedStandard } from '@trace/domain/claims/custody';
import { input } from '@trace/domain/engine/input';
import type { Organization } from '@trace/domain/engine/organization';
import { refuse } from '@trace/domain/engine/refusals';
import { BLOCKER_KINDS } from '@trace/domain/eudr/reports';
import { relevantIn } from '@trace/domain/ledger/ingredient';
import {
  ASSURANCES,
  figuresOf,
  type AssuredMass,
  type DeliveryFigures,
  type SourcingDashboard,
  type SupplierFigures,
} from '@trace/domain/sourcing/figures';
import type { Supplier } from '@trace/domain/suppliers/records';
import { dayIn } from '@trace/domain/values/calendar';
import { compareNames } from '@trace/domain/values/order';
import { sum, toGrams, toKg } from '@trace/domain/values/quantity';
import { z } from 'zod';
import { filtersSchema } from '../base/scope.ts';
import { areClaimsSettled } from '../claims/settled.ts';
import { readOrg } from '../database/database.ts';
import type { ForestNeeds } from '../eudr/datasets.ts';
import { readDeliveries, type Delivery } from './deliveries.ts';
import { readExpiring } from './expiring.ts';
import { readPlaces } from './places.ts';

export const sourcingFilters = z.object({
  season: filtersSchema.shape.season,
  supplier: input.id.optional(),
  country: z
    .string()
    .max(7)
    .optional()
    .describe('Of origin, or `unknown`, or `exempt` for goods outside the EUDR that have none.'),
});
type SourcingFilters = z.output<typeof sourcingFilters>;

/** What one delivery brought from one country. */
type Line = AssuredMass & { delivery: Delivery; country: string | null };

interface Desk {
  org: Organization;
  today: string;
  calendar: Season[];
  suppliers: Map<string, Supplier>;
  all: Delivery[];
  /** The lines that match the filters. */
  lines: Line[];
}

const NOTHING_KNOWN = [{ country: null, share: 1, mapped: 0, clear: 0 }];

function linesOf(delivery: Delivery, standards: readonly ClaimedStandard[]): Line[] {
  const { ingredient, ingredient_share } = relevantIn(delivery, delivery);
  const certified = claimableShare(delivery, standards);
  return (delivery.summary?.origins ?? NOTHING_KNOWN).map(({ country, share, mapped, clear }) => ({
    delivery,
    // Nobody needs the origin of sugar, so it is no gap among the origins.
    country: country ?? (ingredient === 'exempt' ? 'exempt' : null),
    kg: delivery.kg * share,
    relevant_kg: ingredient === 'exempt' ? 0 : delivery.kg * share * ingredient_share,
    traced: country ? 1 : 0,
    mapped: mapped / share,
    clear: clear / share,
    certified,
    verified: delivery.summary?.verified ?? 0,
  }));
}

async function openDesk(
  services: ForestNeeds,
  orgId: string,
  { season, supplier, country }: SourcingFilters,
): Promise<Desk> {
  const { org, calendar, suppliers, standards } = await readOrg(services.db, orgId, async (tx) => {
    if (!(await areClaimsSettled(tx, orgId))) refuse('claims_unsettled');
    return {
      org: await tx.selectFrom('organizations').selectAll().executeTakeFirstOrThrow(),
      calendar: await tx.selectFrom('seasons').selectAll().execute(),
      suppliers: await tx.selectFrom('suppliers').selectAll().execute(),
      standards: await tx
        .selectFrom('standards')
        .select(['family_id', 'name', 'custody', 'scheme'])
        .execute(),
    };
  });
  const period = season ? (periodWithKey(calendar, season) ?? refuse('no_such_record')) : undefined;
  const all = await readDeliveries(services, orgId);
  const lines = all
    .filter(({ date }) => !period || (period.starts <= date && date <= period.ends))
    .filter(({ supplier_id }) => !supplier || supplier_id === supplier)
    .flatMap((delivery) => linesOf(delivery, standards))
    .filter((line) => !country || (line.country ?? 'unknown') === country);
  const today = dayIn(org.time_zone, new Date().toISOString());
  return { org, today, calendar, suppliers: new Map(suppliers.map((each) => [each.id, each])), all, lines };
}

/**
 * What blocks a delivery, with the mass of each blocker in the whole delivery, whatever the filters. Goods
 * outside the regulation have no blockers.
 */
function blockersOf(delivery: Delivery): DeliveryFigures['blockers'] {
  const { ingredient, ingredient_share } = relevantIn(delivery, delivery);
  const blockers = ingredient === 'exempt' ? [] : (delivery.summary?.blockers ?? []);
  return blockers.map(({ kind, share }) => ({
    kind,
    kg: toKg(toGrams(share * delivery.kg * ingredient_share)),
  }));
}

const deliveriesIn = (lines: readonly Line[]): Delivery[] => [
  ...new Set(lines.map(({ delivery }) => delivery)),
];

const largestFirst = (a: { kg: number }, b: { kg: number }): number => b.kg - a.kg;

export async function readSourcing(
  services: ForestNeeds,
  orgId: string,
  filters: SourcingFilters,
): Promise<SourcingDashboard> {
  const { org, today, calendar, suppliers, all, lines } = await openDesk(services, orgId, filters);
  const bySupplier = Map.groupBy(lines, ({ delivery }) => delivery.supplier_id);
  const listed = [...suppliers.values()].filter(
    ({ id, deleted_at }) =>
      bySupplier.has(id) || (!deleted_at && !filters.country && (filters.supplier ?? id) === id),
  );
  const figures = listed
    .map(({ id, partner_org_id, name, country }): SupplierFigures => {
      const own = bySupplier.get(id) ?? [];
      return {
        id,
        org_id: partner_org_id ?? undefined,
        name,
        country,
        deliveries: deliveriesIn(own).length,
        ...figuresOf(own),
      };
    })
    .sort((a, b) => b.kg - a.kg || compareNames(a.name, b.name));

  const seasons = new Map(
    [...new Set(lines.map(({ delivery }) => delivery.date))].map((date) => [date, seasonOn(calendar, date)]),
  );
  const seasonOf = ({ delivery }: Line): Period => seasons.get(delivery.date) as Period;
  const blocked = deliveriesIn(lines).flatMap((delivery) =>
    blockersOf(delivery).map((blocker) => ({ ...blocker, supplier_id: delivery.supplier_id })),
  );

  return {
    choices: {
      seasons: periodsOffered(calendar, today),
      countries: [
        ...new Set(
          all.flatMap(({ summary }) => summary?.origins.flatMap(({ country }) => country ?? []) ?? []),
        ),
      ],
    },
    total: figuresOf(lines),
    suppliers: figures,
    origins: Array.from(
      Map.groupBy(lines, ({ country }) => country),
      ([country, some]) => ({ country, ...figuresOf(some) }),
    ).sort(largestFirst),
    seasons: Array.from(
      Map.groupBy(lines, (line) => seasonOf(line).key),
      ([key, some]) => ({ key, name: seasonOf(some[0] as Line).name, ...figuresOf(some) }),
    ),
    blocked: Array.from(
      Map.groupBy(blocked, ({ kind, supplier_id }) => kind + supplier_id).values(),
      (some) => {
        const { kind, supplier_id } = some[0] as (typeof some)[number];
        const kg = toKg(toGrams(sum(some, (blocker) => blocker.kg)));
        return {
          kind,
          supplier_id,
          supplier: suppliers.get(supplier_id)?.name ?? '',
          kg,
          deliveries: some.length,
        };
      },
    ).sort(largestFirst),
    expiring: await readExpiring(services.db, org.id, listed, today),
    places: await readPlaces(services.db, org.id, deliveriesIn(lines), figures),
    pending: deliveriesIn(lines).filter(({ is_pending }) => is_pending).length,
  };
}

export const deliveryFilters = sourcingFilters.extend({
  lacks: z.enum(ASSURANCES).optional().describe('Only those of which some part falls short of this.'),
  blocker: z.enum(BLOCKER_KINDS).optional(),
});

/** The rows behind any figure of the dashboard. */
export async function readDeliveryFigures(
  services: ForestNeeds,
  orgId: string,
  { lacks, blocker, ...filters }: z.output<typeof deliveryFilters>,
): Promise<DeliveryFigures[]> {
  const { suppliers, lines } = await openDesk(services, orgId, filters);
  const hasRelevant = lines.some(({ relevant_kg }) => relevant_kg > 0);
  return Array.from(
    Map.groupBy(lines, ({ delivery }) => delivery),
    ([delivery, own]): DeliveryFigures => {
      const { id, code, date, commodity, supplier_id, is_pending } = delivery;
      const supplier = suppliers.get(supplier_id)?.name ?? '';
      return {
        id,
        code,
        date,
        commodity,
        supplier_id,
        supplier,
        is_pending,
        blockers: blockersOf(delivery),
        ...figuresOf(own),
      };
    },
  )
    .filter((row) => !lacks || (row[`${lacks}_share`] < 1 && (row.relevant_kg > 0 || !hasRelevant)))
    .filter(({ blockers }) => !blocker || blockers.some(({ kind }) => kind === blocker));
}
