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
  /** In kg, by producer, commodity and season. */
  estimates = new Map<string, number>();

  dayOf = (time: number) => new Date(time).toLocaleDateString('sv-SE', { timeZone: this.zone });

  seasonOf = (day: string) =>
    [...this.seasons.values()].find(({ starts, ends, archived }) => !archived && starts <= day && day <= ends)
      ?.id ?? day.slice(0, 4);

  note({ type, data, now }: Deed) {
    const [noun, verb] = type.split('.');
    const table = { certificate: this.certificates, season: this.seasons, plot: this.plots }[noun];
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
    if (type === 'estimate.set')
      this.estimates.set(
        `${data.producer_id} ${data.commodity_id} ${this.seasonOf(this.dayOf(now))}`,
        data.kg,
      );
    if (type === 'producer.withdraw_consent')
      for (const plot of this.plotsOf(data.producer_id)) plot.archived ??= now;
  }

  /** Whose and which harvest a day's delivery is. An estimate keeps its own days when the seasons are laid anew. */
  harvestOf(producerId: string, commodityId: string, day: string) {
    const covering = [...this.seasons.values()].filter(({ starts, ends }) => starts <= day && day <= ends);
    const [own, ...others] = [this.seasonOf(day), day.slice(0, 4), ...covering.map(({ id }) => id)].map(
      (season) => `${producerId} ${commodityId} ${season}`,
    );
    const [smallest] = others
      .filter((harvest) => this.estimates.has(harvest))
      .toSorted((a, b) => this.estimates.get(a)! - this.estimates.get(b)! || (a < b ? -1 : 1));
    return this.estimates.has(own) ? own : (smallest ?? own);
  }

  merge({ from_id, into_id }: any, now: number) {
    const fieldOf = ({ commodity_id, geometry, archived }: any) =>
      !archived && JSON.stringify([commodity_id, geometry]);
    const fields = new Set(this.plotsOf(into_id).map(fieldOf));
    for (const plot of this.plotsOf(from_id))
      if (!plot.archived && fields.has(fieldOf(plot))) Object.assign(plot, { archived: now, mistake: true });
    for (const plot of this.plotsOf(from_id)) plot.producer_id = into_id;
    for (const [harvest, kg] of this.estimates) {
      const kept = harvest.replace(from_id, into_id);
      if (!this.estimates.has(kept)) this.estimates.set(kept, kg);
    }
  }

  plotsOf = (producerId: string) =>
    [...this.plots.values()].filter(({ producer_id }) => producer_id === producerId);
}
