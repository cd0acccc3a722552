// Which standards a producer's history earns a purchase, as docs/claims.md says. It shares no code with the product.

/** Stands for `certified_share` among the claims, and for an organization's own rules among the standards. */
export const ANY = 'any';

/** A decision on a producer, or the opening or closing of a major finding. */
export interface Event {
  /** Counted from 1 as they arrived. */
  n: number;
  now: number;
  day: string;
  /** Entered on a later day than its own. */
  isLate: boolean;
  family?: string;
  status?: string;
  /** For the review of a visit, with the critical requirements that it failed. */
  visit?: { sent: number; failed: string[]; actions: any[] };
  /** For a suspension that ends only its own standard's claim. */
  isConfined?: boolean;
  /** For a decision that rests on a visit on paper. */
  isOnPaper?: boolean;
  /** The day on which it reached the server. */
  arrivedOn?: string;
  /** For a finding: whether any is open afterwards. */
  withholds?: boolean;
}

const RANKS = ['suspended', 'registered', 'in_conversion', 'compliant', 'certified'];
const isGood = ({ status }: Event) => RANKS.indexOf(status!) > 2;

/** Within a day: late good news, then what was entered that day, then late bad news. The lower status comes later. */
const sortKey = (event: Event) =>
  [
    event.day,
    event.isLate ? 9 - RANKS.indexOf(event.status!) - Number(isGood(event)) : 6,
    String(event.n).padStart(4, '0'),
  ].join();
const inOrder = (events: Event[]) => events.toSorted((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

function counts(event: Event, all: Event[]) {
  const others = all.filter((other) => other !== event && other.family === event.family);
  if (event.visit)
    return (
      event.isLate ||
      !others.some(
        (other) =>
          other.visit &&
          !other.isLate &&
          other.day === event.day &&
          other.n < event.n &&
          other.visit.sent > event.visit!.sent,
      )
    );
  if (!isGood(event)) return true;
  const earlier = inOrder(others.filter((other) => sortKey(other) < sortKey(event)));

  const visits = earlier.filter(({ visit }) => visit);
  const last = visits
    .toSorted(
      (a, b) =>
        a.day.localeCompare(b.day) ||
        a.visit!.sent - b.visit!.sent ||
        a.visit!.failed.length - b.visit!.failed.length,
    )
    .at(-1)?.visit;
  const isPutRight = (requirement: string) => {
    const asked = last!.actions.filter(
      (action) => action.requirement_id === requirement && !action.isCancelled && action.now <= event.now,
    );
    return (
      asked.length > 0 &&
      asked.every(({ closedOn }) => closedOn <= (event.isLate ? event.day : event.arrivedOn!))
    );
  };
  if (last && !last.failed.every(isPutRight)) return false;

  const news = earlier.findLast((other) => other.visit ?? other.isLate);
  return event.isLate || !news || isGood(news) || news.n < event.n;
}

/** The decision that holds under each standard, among some of a producer's events. */
export function decisionsAmong(some: Event[], all: Event[]) {
  const decisions = inOrder(some.filter((event) => event.status && counts(event, all)));
  const held = new Map(decisions.map((event) => [event.family!, event]));
  const last = decisions.findLast(({ isConfined }) => !isConfined);
  if (held.size > 1 && !(last?.family === ANY && last.status === 'suspended')) held.delete(ANY);
  return held;
}

function lastsUntil(decision: Event, all: Event[]) {
  const visited = all.filter(
    (event) =>
      event.family === decision.family && (event.visit ?? event.isOnPaper) && event.day <= decision.day,
  );
  const from =
    visited
      .map(({ day }) => day)
      .toSorted()
      .at(-1) ?? decision.day;
  return `${Number(from.slice(0, 4)) + 1}${from.slice(4)}`;
}

function earning(some: Event[], all: Event[], day: string) {
  const held = [...decisionsAmong(some, all).values()];
  const isWithheld = some
    .filter((event) => 'withholds' in event)
    .toSorted((a, b) => a.n - b.n)
    .at(-1)?.withholds;
  if (isWithheld || held.some(({ status, isConfined }) => status === 'suspended' && !isConfined)) return [];
  return held
    .filter((decision) => isGood(decision) && day <= lastsUntil(decision, all))
    .map(({ family }) => family!);
}

/** The standards that the purchase earns, whichever way each doubt about the order of events falls. */
export function earnedBy(purchase: any, all: Event[]): string[] {
  const { date, isOnPaper } = purchase;
  const isVouched = purchase.ruling === 'restore' || (isOnPaper && purchase.byManager);
  const lastDay = isVouched ? date : purchase.arrivedOn;
  const moment = Math.max(purchase.heard, ...all.filter(({ now }) => now <= purchase.at).map(({ n }) => n));
  const heard = isOnPaper ? 0 : isVouched ? moment : purchase.heard;
  const arrived = !isVouched ? purchase.arrived : isOnPaper ? Infinity : moment;

  const isBefore = ({ day, isLate, n }: Event) =>
    (day < date && (isLate || isOnPaper || isVouched)) || (day <= date && !isLate && n <= heard);
  const isAfter = ({ day, isLate, n }: Event) => day > lastDay || (day >= date && !isLate && n > arrived);
  const before = all.filter(isBefore);
  const doubtful = all.filter((event) => !isBefore(event) && !isAfter(event));

  const outcomes = [
    ...doubtful
      .filter((event) => (event.status ? !isGood(event) : event.withholds))
      .map((event) => earning([...before, event], all, date)),
    earning([...before, ...doubtful], all, lastDay),
  ];
  return earning(before, all, date).filter((family) =>
    outcomes.every((earned) => earned.includes(family) || (family === ANY && earned.length > 0)),
  );
}
