// What each purchase must claim, and which recalls begin at it. The model shares no code with the product.
import { v5 } from 'uuid';
import { hadHeardOf, type Deed } from './deeds.ts';
import { Group } from './group.ts';
import { grams, type Shares } from './lots.ts';
import { ANY, decisionsAmong, earnedBy, type Event } from './standings.ts';

const ROW_IDS = '6f0c1d52-8a3e-4b7f-9c21-5d4e7a90b3c8';

function middayOf(group: Group, date: string) {
  const noon = Date.parse(`${date}T12:00:00Z`);
  return group.dayOf(noon) === date ? noon : Date.parse(date);
}

/** How much of another producer's history had been entered when a purchase was made, and when it arrived. */
function knownAt(purchase: any, history: Event[]) {
  const countBy = (time: number) => history.filter(({ now }) => now <= time).length;
  const heard = countBy(history.some(({ now }) => now === purchase.now) ? purchase.now : purchase.at);
  return { heard, arrived: countBy(purchase.now) };
}

const harvestOf = ({ group, producer_id, commodity_id, date }: any, day = date) =>
  group.harvestOf(producer_id, commodity_id, day);

function limitOf({ group, commodity_id }: any, harvest: string, hectares: number) {
  const { perHa, tolerance } = group.ruleOf(commodity_id);
  const estimate = group.estimates.get(harvest) ?? (perHa ? grams(hectares * perHa) : Infinity);
  return group.modules.includes('payments') ? Math.round(estimate * (1 + tolerance / 100)) : Infinity;
}

const cropGrams = ({ group, commodity_id, net_kg }: any) =>
  Math.round(grams(net_kg) * group.factorOf(commodity_id));

/** `stored` rows only tell what an id refers to, which requirements are critical, and how large a boundary is. */
export function modelOfPurchases(stored: Record<'exceptions' | 'requirements' | 'plots', any[]>) {
  const groups = new Map<string, Group>();
  const families = new Map<string, string>();
  const familyOf = (id: string) => families.get(id)!;
  /** The versions under which a suspension ends only their own claim. */
  const confining = new Set<string>();
  const under = (id: string, status: string) => ({
    family: familyOf(id),
    status,
    isConfined: status === 'suspended' && confining.has(id),
  });
  const histories = new Map<string, (Event & { deed: Deed })[]>();
  const historyOf = (id: string) => histories.get(id) ?? histories.set(id, []).get(id)!;
  const homes = new Map<string, Group>();
  const [visits, actions, findings, purchases] = Array.from({ length: 4 }, () => new Map<string, any>());
  const recalls: any[] = [];
  /** By the id of their rows, which follows from the change that made them. */
  const decisions = new Map<string, any>();

  function enter(producerId: string, deed: Deed, event: Partial<Event>) {
    const [history, { dayOf }] = [historyOf(producerId), homes.get(producerId)!];
    const day = event.day ?? dayOf(deed.acted);
    history.push({
      deed,
      n: history.length + 1,
      now: deed.now,
      arrivedOn: dayOf(deed.now),
      isLate: Boolean(event.status) && day < dayOf(deed.acted),
      ...event,
      day,
    });
    if (!event.status) return;
    const place = [...decisions.values()].filter((other) => other.deed === deed).length + 1;
    decisions.set(v5(`${deed.org_id} ${deed.id} ${deed.org_id} standings ${place}`, ROW_IDS), history.at(-1));
  }

  function noteFinding(deed: Deed, id: string, isOpen: boolean) {
    const finding = findings.get(id);
    if (!finding) return;
    const anyOpen = () =>
      [...findings.values()].some((each) => each.isOpen && each.producer_id === finding.producer_id);
    const was = anyOpen();
    finding.isOpen = isOpen;
    if (anyOpen() !== was)
      enter(finding.producer_id, deed, {
        withholds: !was,
        day: homes.get(finding.producer_id)!.dayOf(deed.now),
      });
  }

  function impliedFamilies(group: Group, producerId: string) {
    const held = [...decisionsAmong(historyOf(producerId), historyOf(producerId)).keys()].filter(
      (family) => family !== ANY,
    );
    if (held.length > 0) return held;
    const published = [...group.applied].filter(([, state]) => state === 'published');
    const applied = new Set(
      (published.length > 0 ? published : [...group.applied]).map(([id]) => familyOf(id)),
    );
    return applied.size === 1 && group.modules.includes('certification') ? [...applied] : [ANY];
  }

  /** One history in the order of arrival, in which a suspension of either record, and any open finding, still holds. */
  function merge({ from_id, into_id }: any, deed: Deed, group: Group) {
    const [kept, twins] = [historyOf(into_id), historyOf(from_id)];
    const suspended = [kept, twins].flatMap((history) =>
      [...decisionsAmong(history, history).values()].filter(({ status }) => status === 'suspended'),
    );
    const joined = [...kept, ...twins].toSorted((a, b) => a.now - b.now);
    for (const [index, event] of joined.entries()) event.n = index + 1;
    histories.set(into_id, joined).set(from_id, []);
    for (const purchase of purchases.values()) {
      const other = { [into_id]: twins, [from_id]: kept }[purchase.producer_id];
      if (other?.length) Object.assign(purchase, knownAt(purchase, joined));
    }
    for (const held of [...purchases.values(), ...visits.values(), ...findings.values(), ...recalls]) {
      if (held.producer_id === from_id) held.producer_id = into_id;
      if (held.owner === from_id) held.owner = into_id;
    }
    const day = group.dayOf(deed.now);
    if (kept.length > 0 && twins.length > 0)
      for (const family of new Set(suspended.map((event) => event.family)))
        enter(into_id, deed, {
          family,
          status: 'suspended',
          day,
          isLate: false,
          isConfined: suspended.every((event) => event.family !== family || event.isConfined),
        });
    const withholds = [...findings.values()].some((each) => each.isOpen && each.producer_id === into_id);
    if (withholds && !joined.findLast((event) => 'withholds' in event)?.withholds)
      enter(into_id, deed, { withholds, day });
  }

  function isOfFarm(recall: any, { producer_id, plot_id, commodity_id, group }: any) {
    const plot = group.plots.get(plot_id);
    const isOfAnyPlot = !plot || plot.mistake || plot.producer_id !== producer_id;
    return (
      recall.producer_id === producer_id ||
      (plot && recall.plot_id === plot_id) ||
      (isOfAnyPlot &&
        recall.owner === producer_id &&
        group.cropOf(recall.crop) === group.cropOf(commodity_id))
    );
  }

  const RULES: Record<string, (data: any, deed: Deed, group: Group) => unknown> = {
    'standard.create'({ id, previous_id, scheme, suspension }) {
      families.set(
        id,
        previous_id ? familyOf(previous_id) : scheme ? v5(`scheme ${scheme} segregated`, v5.URL) : id,
      );
      if (suspension === 'ends_claim' || confining.has(previous_id)) confining.add(id);
    },
    'producer.create': ({ id }, _, group) => homes.set(id, group),
    'producer.set_status'({ producer_id, standard_id, status, since }, deed, group) {
      const day = (status !== 'certified' && since) || undefined;
      if (standard_id) enter(producer_id, deed, { ...under(standard_id, status), day });
      else
        for (const family of impliedFamilies(group, producer_id))
          enter(producer_id, deed, { family, status, day });
    },
    'standing.set_many'({ standard_id, status, producers }, deed) {
      for (const { producer_id, inspected_on: day } of producers)
        enter(producer_id, deed, { ...under(standard_id, status), day, isOnPaper: Boolean(day) });
    },
    'inspection.submit'({ answers, also, ...visit }, { acted }) {
      const failures = answers
        .filter(({ value }: any) => value === 'no')
        .map(({ requirement_id }: any) => stored.requirements.find(({ id }) => id === requirement_id));
      for (const { id, standard_id } of [visit, ...(also ?? [])]) {
        const failed = failures
          .filter((each: any) => each.critical && each.standard_id === standard_id)
          .map((each: any) => each.id);
        visits.set(id, { ...visit, standard_id, sent: acted, failed, actions: [] });
      }
    },
    'inspection.approve'({ inspection_id, status }, deed) {
      const visit = visits.get(inspection_id);
      if (visit.producer_id)
        enter(visit.producer_id, deed, { ...under(visit.standard_id, status), day: visit.date, visit });
    },
    // A site's decisions bear on no purchase, so they are not among these.
    'standing.retract': ({ standing_id }) =>
      Object.assign(decisions.get(standing_id) ?? {}, {
        family: undefined,
        status: undefined,
        visit: undefined,
        isOnPaper: false,
      }),
    'corrective_action.add'(action, { now }) {
      actions.set(action.id, { ...action, now });
      visits.get(action.inspection_id)?.actions.push(actions.get(action.id));
    },
    'corrective_action.close': ({ id }, { now }, { dayOf }) => (actions.get(id).closedOn ??= dayOf(now)),
    'finding.record'({ id, producer_id, severity }, deed) {
      if (severity === 'major' && producer_id) findings.set(id, { producer_id });
      noteFinding(deed, id, true);
    },
    'finding.close': ({ id }, deed) => noteFinding(deed, id, false),
    'recall.issue': (recall, deed, group) =>
      recalls.push({
        ...recall,
        deed,
        owner: group.plots.get(recall.plot_id)?.producer_id,
        crop: group.plots.get(recall.plot_id)?.commodity_id,
      }),

    'purchase.record'(data, deed, group) {
      const [history, actedOn] = [historyOf(data.producer_id), group.dayOf(deed.acted)];
      const date = data.date ?? actedOn;
      const isOnPaper = date < actedOn;
      const isEarlier = (recall: any) =>
        isOnPaper ? group.dayOf(recall.deed.now) < date : hadHeardOf(deed, recall.deed);
      purchases.set(data.id, {
        ...data,
        group,
        date,
        isOnPaper,
        at: !isOnPaper ? deed.acted : middayOf(group, date),
        now: deed.now,
        byManager: deed.roles.includes('ims_manager'),
        arrivedOn: date > group.dayOf(deed.now) ? date : group.dayOf(deed.now),
        heard: history.findLast((event) => hadHeardOf(deed, event.deed))?.n ?? 0,
        arrived: history.length,
        boughtAfter: recalls.filter(
          (recall) =>
            (recall.owner === data.producer_id || isOfFarm(recall, { ...data, group })) && isEarlier(recall),
        ),
        accepted: 0,
        hectares: Infinity,
      });
    },
    'purchase.correct'({ purchase_id, producer_id, commodity_id, date, net_kg, receipt_no }, _, group) {
      const purchase = purchases.get(purchase_id);
      const anew = { plot_id: null, accepted: 0, hectares: Infinity };
      purchase.net_kg = net_kg ?? purchase.net_kg;
      purchase.receipt_no = receipt_no ?? purchase.receipt_no;
      if (commodity_id && commodity_id !== purchase.commodity_id)
        Object.assign(purchase, anew, { commodity_id });
      if (producer_id && producer_id !== purchase.producer_id)
        Object.assign(purchase, anew, knownAt(purchase, historyOf(producer_id)), { producer_id });
      if (!date || date === purchase.date) return;
      Object.assign(purchase, {
        date,
        at: middayOf(group, date),
        isOnPaper: true,
        byManager: true,
        arrivedOn: date > purchase.arrivedOn ? date : purchase.arrivedOn,
        boughtAfter: purchase.boughtAfter.filter((recall: any) => group.dayOf(recall.deed.now) < date),
      });
    },
    'purchase.void': ({ purchase_id }) =>
      Object.assign(purchases.get(purchase_id), { isVoid: true, ruling: 'withdraw' }),
    'producer.merge': merge,
    'corrective_action.cancel': ({ id }) => (actions.get(id).isCancelled = true),
    'purchase.accept_excess': ({ purchase_id }) =>
      (purchases.get(purchase_id).accepted += purchases.get(purchase_id).over),
    'purchase.rule': ({ purchase_id, claim }) => (purchases.get(purchase_id).ruling = claim),
    'exception.resolve'({ exception_id, claim }) {
      if (claim)
        purchases.get(stored.exceptions.find(({ id }) => id === exception_id).purchase_id).ruling = claim;
    },
  };

  function areaAt({ group, producer_id, commodity_id }: any, at: number) {
    const all = group
      .plotsOf(producer_id)
      .filter((plot: any) => group.cropOf(plot.commodity_id) === group.cropOf(commodity_id));
    const areas = (some: any[]) => some.map(({ id }) => stored.plots.find((plot) => plot.id === id).area_ha);
    const farmed = all.filter((plot: any) => !plot.archived || (!plot.mistake && at < plot.archived));
    const firstEnd = Math.min(...farmed.map(({ archived }: any) => archived ?? Infinity));
    const together = farmed.filter(({ made, archived }: any) => made < firstEnd || archived === firstEnd);
    return areas(together).reduce((total, area) => total + area, 0) || Math.max(0, ...areas(all)) || Infinity;
  }

  /** The area that counted for a purchase that is over its estimate stays, until a manager maps. */
  function countHarvests() {
    const delivered = new Map<string, number>();
    const add = (key: string, purchase: any) =>
      delivered.set(key, (delivered.get(key) ?? 0) + cropGrams(purchase)).get(key)!;
    const byReceipt = (a: any, b: any) => (a.receipt_no ?? '').localeCompare(b.receipt_no ?? '');
    const real = [...purchases.values()]
      .filter(({ isVoid }) => !isVoid)
      .toSorted((a, b) => a.at - b.at || byReceipt(a, b));
    for (const purchase of real) {
      const [harvest, arrival] = [harvestOf(purchase), harvestOf(purchase, purchase.arrivedOn)];
      const hectares = Math.min(areaAt(purchase, purchase.at), purchase.hectares);
      const beyond = add(harvest, purchase) - limitOf(purchase, harvest, hectares);
      let late = 0;
      if (purchase.isOnPaper && !purchase.byManager && arrival !== harvest) {
        const before = real.filter((other) => other.at <= purchase.now && harvestOf(other) === arrival);
        const total = before.reduce((sum, other) => sum + cropGrams(other), add(`late ${arrival}`, purchase));
        late = total - limitOf(purchase, arrival, areaAt(purchase, purchase.now));
      }
      purchase.over = Math.max(
        0,
        Math.min(
          grams(purchase.net_kg),
          Math.ceil(Math.max(beyond, late) / purchase.group.factorOf(purchase.commodity_id)),
        ) - purchase.accepted,
      );
      purchase.hectares = beyond > 0 && !purchase.group.estimates.has(harvest) ? hectares : Infinity;
    }
  }

  const layoutOf = (group: Group) =>
    new Map(
      [...group.plots.values()].map((plot) => [
        plot.id,
        [plot.producer_id, plot.archived, Boolean(plot.mistake)].join(),
      ]),
    );

  function note(deed: Deed) {
    const group = groups.get(deed.org_id) ?? groups.set(deed.org_id, new Group()).get(deed.org_id)!;
    const before = layoutOf(group);
    group.note(deed);
    RULES[deed.type]?.(deed.data, deed, group);
    if (deed.roles.includes('admin') || deed.roles.includes('ims_manager')) {
      const remapped = [...layoutOf(group)]
        .flatMap(([id, now]) => (now === before.get(id) ? [] : [now, before.get(id)]))
        .join();
      for (const purchase of purchases.values())
        if (remapped.includes(purchase.producer_id)) purchase.hectares = Infinity;
    }
    countHarvests();
  }

  function isCertified({ group, date, arrivedOn, ruling }: any, family: string) {
    const held = [...group.certificates.values()].filter(
      ({ standard_id, facility_id, mistake }) =>
        !mistake && !facility_id && (family === ANY || familyOf(standard_id) === family),
    );
    const covers = (day: string) =>
      held.some(
        ({ valid_from, valid_until, archived }) =>
          valid_from <= day &&
          day <= valid_until &&
          (!archived || day < new Date(archived).toISOString().slice(0, 10)),
      );
    return held.length === 0 || (covers(date) && (ruling === 'restore' || covers(arrivedOn)));
  }

  function claimsOf(purchase: any): Shares {
    const earned = earnedBy(purchase, historyOf(purchase.producer_id)).filter((family) =>
      isCertified(purchase, family),
    );
    const share = 1 - purchase.over / grams(purchase.net_kg);
    return purchase.ruling === 'withdraw' || earned.length === 0
      ? {}
      : Object.fromEntries([ANY, ...earned].map((family) => [family, share]));
  }

  const boughtAs = (lotId: string) => [...purchases.values()].find(({ lot_id }) => lot_id === lotId);

  return {
    note,
    familyOf,
    /** Undefined for a lot that is no purchase's. */
    claimsOfLot: (lotId: string) => boughtAs(lotId) && claimsOf(boughtAs(lotId)),
    recallsAt(lotId: string): string[] {
      const purchase = boughtAs(lotId);
      const isOfHarvest = (recall: any) =>
        purchase && isOfFarm(recall, purchase) && !purchase.boughtAfter.includes(recall);
      return recalls.filter((recall) => recall.lot_id === lotId || isOfHarvest(recall)).map(({ id }) => id);
    },
  };
}

export type PurchaseModel = ReturnType<typeof modelOfPurchases>;
