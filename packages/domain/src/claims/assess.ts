import type { Cause } from '../base/exceptions/causes.ts';
import type { ExceptionKind } from '../base/exceptions/records.ts';
import { isGood } from '../farms/producers/status.ts';
import type { Claimed } from '../ledger/claimed.ts';
import type { Denial, Purchase } from '../ledger/records.ts';
import type { Certificate } from '../standards/records.ts';
import { missedCertificate } from '../standards/validity.ts';
import type { Standing } from '../standings/records.ts';
import { blocksPurchases, currentStandings, hasLapsed } from '../standings/standings.ts';
import { toKg } from '../values/quantity.ts';
import { NO_EXCESS, type Excess } from './quota.ts';
import { surroundingsOf, type Timing } from './window.ts';

/** Stands for "under any standing" among a purchase's denials. */
export const ANY_STANDARD = 'any';

/** Under each standard that a producer has a standing under, why a harvest earns no claim, or null if it does. */
type Grounds = Map<string | null, Denial | null>;

function groundsOn(history: readonly Standing[], day: string): Grounds {
  const current = currentStandings(history);
  const isSuspended = current.some(blocksPurchases);
  function denialOf(standing: Standing): Denial | null {
    if (isSuspended) return 'suspended';
    if (standing.status === 'suspended') return 'claim_suspended';
    if (!isGood(standing.status)) return 'not_compliant';
    if (!hasLapsed(standing, day)) return null;
    return standing.withheld ? 'major_finding' : 'lapsed';
  }
  return new Map(current.map((standing) => [standing.standard_id, denialOf(standing)]));
}

/** Null if any standing earns a claim. */
function overallDenial(grounds: Grounds): Denial | null {
  const denials = [...grounds.values()];
  if (denials.includes(null)) return null;
  return GRAVEST_FIRST.find((denial) => denials.includes(denial)) ?? 'no_standing';
}

const GRAVEST_FIRST: readonly Denial[] = [
  'withdrawn',
  'suspended',
  'no_certificate',
  'claim_suspended',
  'major_finding',
  'lapsed',
  'not_compliant',
];

const isBadNews = ({ kind, status, withheld }: Standing): boolean =>
  withheld || (kind !== 'finding' && !isGood(status));

/**
 * Under each standard, why a purchase earns no claim. Where the order of events is in doubt, it earns one
 * only if it does so in every possible order.
 */
function groundsOf(purchase: Timing, history: readonly Standing[]): Grounds {
  const { before, inDoubt, lastDay } = surroundingsOf(purchase, history);
  const grounds = groundsOn(before, purchase.date);
  const others = inDoubt.filter(isBadNews).map((news) => groundsOn([...before, news], purchase.date));
  if (inDoubt.length > 0 || lastDay !== purchase.date)
    others.push(groundsOn([...before, ...inDoubt], lastDay));
  for (const other of others) {
    const overall = overallDenial(other);
    if (overall === 'suspended') return new Map([...grounds, ...other].map(([family]) => [family, overall]));
    // A standard can be missing from the other outcome only if it was the organization's own rules, which a
    // standing under a real standard has replaced.
    for (const [family, denial] of grounds)
      grounds.set(family, denial ?? (other.has(family) ? (other.get(family) ?? null) : overall));
  }
  return grounds;
}

function claimOn(grounds: Grounds, share = 1): Claimed {
  const earning = share > 0 ? [...grounds.keys()].filter((family) => grounds.get(family) === null) : [];
  return {
    certified_share: earning.length > 0 ? share : 0,
    claims: Object.fromEntries(earning.flatMap((family) => (family ? [[family, share]] : []))),
  };
}

/**
 * The first `count` entries of a history, as a device had them. A decision that only later news has set aside
 * still counted on that device.
 */
function asSeen(history: readonly Standing[], count: number): Standing[] {
  const seen = history.filter(({ position }) => position <= count);
  const wasSetAside = (entry: Standing): boolean =>
    entry.kind === 'visit' || seen.some((other) => other.position > entry.position && isBadNews(other));
  return seen.map((entry) =>
    entry.set_aside && !wasSetAside(entry) ? { ...entry, set_aside: null } : entry,
  );
}

/** Whether the standings give the purchase a lower claim than its officer could expect when buying. */
function isLowered(purchase: Timing, history: readonly Standing[], grounds: Grounds): boolean {
  const expected =
    purchase.entry === 'live'
      ? groundsOn(asSeen(history, purchase.standings_seen), purchase.date)
      : groundsOf({ ...purchase, entry: 'office' }, history);
  const [was, is] = [claimOn(expected), claimOn(grounds)];
  return (
    is.certified_share < was.certified_share || Object.keys(was.claims).some((family) => !is.claims[family])
  );
}

export interface ClaimFacts {
  /** The whole status history of the purchase's producer. */
  history: readonly Standing[];
  /** All certificates, including archived ones. */
  certificates: readonly Certificate[];
}

export interface Assessment {
  verdict: Claimed & Pick<Purchase, 'over_g' | 'full_claim' | 'denials' | 'counted_ha'>;
  /** What a manager must look at. */
  causes: Cause[];
}

export const CLAIM_EXCEPTIONS: readonly ExceptionKind[] = [
  'bought_while_suspended',
  'claim_lowered',
  'bought_without_certificate',
  'over_estimate',
];

/** The one place where a purchase's claims are worked out. */
export function assessPurchase(
  purchase: Timing & Pick<Purchase, 'net_g'>,
  { history, certificates: held }: ClaimFacts,
  { over_g, estimate_g, counted_ha }: Excess = NO_EXCESS,
): Assessment {
  const { date, net_g, ruling } = purchase;

  const grounds = groundsOf(purchase, history);
  const causes: Cause[] = [];
  if (overallDenial(grounds) === 'suspended') causes.push({ kind: 'bought_while_suspended', details: {} });
  else if (isLowered(purchase, history, grounds)) causes.push({ kind: 'claim_lowered', details: {} });

  // The certificate must still hold on arrival, or a purchase could be dated back into one that has ended.
  const days = ruling === 'restore' ? [date] : [date, purchase.arrived_on ?? date];
  for (const [family, denial] of grounds) {
    if (denial || !days.some((day) => missedCertificate(held, family, day))) continue;
    grounds.set(family, 'no_certificate');
    causes.push({
      kind: 'bought_without_certificate',
      details: { standard_id: family ?? ANY_STANDARD },
    });
  }

  if (over_g > 0) {
    const details = { over: toKg(over_g), estimate: toKg(estimate_g) };
    causes.push({ kind: 'over_estimate', details, isWorseThan: ({ over }) => details.over > Number(over) });
  }

  if (ruling === 'withdraw') for (const family of [...grounds.keys(), null]) grounds.set(family, 'withdrawn');
  const denials = [...grounds].filter(([family]) => family).concat([[ANY_STANDARD, overallDenial(grounds)]]);
  return {
    verdict: {
      ...claimOn(grounds, (net_g - over_g) / net_g),
      over_g,
      counted_ha,
      full_claim: over_g > 0 ? claimOn(grounds) : null,
      denials: Object.fromEntries(denials.filter(([, denial]) => denial)) as Purchase['denials'],
    },
    causes: ruling === 'withdraw' ? [] : causes,
  };
}

/** Why a purchase has no claim under a standard, or under `ANY_STANDARD`. */
export function denialUnder(denials: Purchase['denials'], family: string): Denial {
  const overall = denials[ANY_STANDARD];
  return denials[family] ?? (overall === 'suspended' || overall === 'withdrawn' ? overall : 'no_standing');
}

/** What a harvest would earn if it were recorded now, before any estimate. */
export const assessHarvest = (
  facts: ClaimFacts,
  when: Pick<Timing, 'date' | 'entry' | 'arrived_on'>,
): Assessment['verdict'] =>
  assessPurchase(
    { ...when, at: when.date, net_g: 1, ruling: null, standings_seen: Infinity, standings_arrived: Infinity },
    facts,
  ).verdict;
