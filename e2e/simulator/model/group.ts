import type { Deed } from './deeds.ts';

/** What one organization has on file, as its applied changes leave it. The model shares no code with the product. */
export class Group {
  zone = 'Africa/Abidjan';
  modules = ['payments', 'certification'];
  /** By version: `published` or `retired`. */
  applied = new Map<string, string>();
  certificates = new Map<string, any>();
  seasons = new Map<string, any>();
  plots = new Map<string, any>();
  /** By commodity. */
  yields = new Map<string, any>();
  commodities = new Map<string, any>();
  /** In kg, by producer, commodity and season. One that an estimate in another form has replaced is null. */
  entered = new Map<string, number | null>();
  /** In grams, by producer, crop and season. */
  estimates = new Map<string, number>();

  cropOf = (id: string): string => {
    const parent = this.commodities.get(id)?.form_of;
    return parent ? this.cropOf(parent) : id;
  };

  factorOf = (id: string): number => {
    const { form_of, crop_kg_per_kg } = this.commodities.get(id) ?? {};
    return form_of ? crop_kg_per_kg * this.factorOf(form_of) : 1;
  };

  asCrop = (harvest: string) => harvest.replace(/ (\S+) /, (_, id) => ` ${this.cropOf(id)} `);

  /** The crop's own yield or, without one, the lowest of its forms'. */
  ruleOf(id: string) {
    const rules = [...this.yields.values()]
      .filter((rule) => this.cropOf(rule.commodity_id) === this.cropOf(id))
      .map((rule) => ({
        isOwn: rule.commodity_id === this.cropOf(id),
        perHa: (rule.yield_kg_per_ha ?? 0) * this.factorOf(rule.commodity_id),
        tolerance: rule.tolerance_percent ?? 0,
      }))
      .toSorted(
        (a, b) => Number(b.isOwn) - Number(a.isOwn) || a.perHa - b.perHa || a.tolerance - b.tolerance,
      );
    return rules.find(({ perHa }) => perHa) ?? rules[0] ?? { perHa: 0, tolerance: 0 };
  }

  dayOf = (time: number) => new Date(time).toLocaleDateString('sv-SE', { timeZone: this.zone });

  seasonOf = (day: string) =>
    [...this.seasons.values()].find(({ starts, ends, archived }) => !archived && starts <= day && day <= ends)
      ?.id ?? day.slice(0, 4);

  note({ type, data, now }: Deed) {
    const [noun, verb] = type.split('.');
    const table = {
      certificate: this.certificates,
      season: this.seasons,
      plot: this.plots,
      commodity: this.commodities,
    }[noun];
    const stored = table?.get(data.id);
    if (type === 'producer.merge') this.merge(data, now);
    if (verb === 'archive')
      table?.set(data.id, {
        ...stored,
        archived: stored.archived ?? now,
        mistake: data.mistake ?? stored.mistake,
      });
    else if (verb === 'restore' && stored?.archived)
      table?.set(data.id, { ...stored, archived: undefined, mistake: false });
    else table?.set(data.id, { made: now, ...stored, ...data });

    if (type === 'organization.update') [this.zone, this.modules] = [data.time_zone, data.modules];
    if (type === 'standard.retire') this.applied.set(data.standard_id, 'retired');
    if ((type === 'standard.publish' || type === 'standard.apply') && !this.applied.has(data.standard_id))
      this.applied.set(data.standard_id, 'published');
    if (type === 'harvest_rule.set') this.yields.set(data.commodity_id, data);
    if (type === 'estimate.set') {
      const harvest = `${data.producer_id} ${data.commodity_id} ${this.seasonOf(this.dayOf(now))}`;
      for (const other of this.entered.keys())
        if (this.asCrop(other) === this.asCrop(harvest)) this.entered.set(other, null);
      this.entered.set(harvest, data.kg);
    }
    this.estimates.clear();
    for (const [harvest, kg] of this.entered) {
      if (kg === null) continue;
      const [key, grams] = [
        this.asCrop(harvest),
        Math.round(Math.round(kg * 1000) * this.factorOf(harvest.split(' ')[1])),
      ];
      this.estimates.set(key, Math.min(grams, this.estimates.get(key) ?? Infinity));
    }
    if (type === 'producer.withdraw_consent')
      for (const plot of this.plotsOf(data.producer_id)) plot.archived ??= now;
  }

  /** Whose and which harvest a day's delivery is. An estimate keeps its own days when the seasons are laid anew. */
  harvestOf(producerId: string, commodityId: string, day: string) {
    const covering = [...this.seasons.values()].filter(({ starts, ends }) => starts <= day && day <= ends);
    const [own, ...others] = [this.seasonOf(day), day.slice(0, 4), ...covering.map(({ id }) => id)].map(
      (season) => `${producerId} ${this.cropOf(commodityId)} ${season}`,
    );
    const [smallest] = others
      .filter((harvest) => this.estimates.has(harvest))
      .toSorted((a, b) => this.estimates.get(a)! - this.estimates.get(b)! || (a < b ? -1 : 1));
    return this.estimates.has(own) ? own : (smallest ?? own);
  }

  merge({ from_id, into_id }: any, now: number) {
    const fieldOf = ({ commodity_id, geometry, archived }: any) =>
      !archived && JSON.stringify([this.cropOf(commodity_id), geometry]);
    const fields = new Set(this.plotsOf(into_id).map(fieldOf));
    for (const plot of this.plotsOf(from_id))
      if (!plot.archived && fields.has(fieldOf(plot))) Object.assign(plot, { archived: now, mistake: true });
    for (const plot of this.plotsOf(from_id)) plot.producer_id = into_id;
    const held = new Set([...this.entered.keys()].map(this.asCrop));
    for (const [harvest, kg] of this.entered) {
      const kept = harvest.replace(from_id, into_id);
      if (!held.has(this.asCrop(kept))) this.entered.set(kept, kg);
    }
  }

  plotsOf = (producerId: string) =>
    [...this.plots.values()].filter(({ producer_id }) => producer_id === producerId);
}
