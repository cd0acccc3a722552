import type { Wording } from './example-standard.ts';
import type { Standard } from './records.ts';

export interface CatalogueEntry extends Pick<
  Standard,
  | 'id'
  | 'name'
  | 'edition'
  | 'custody'
  | 'credit_rules'
  | 'compliant_months'
  | 'scheme'
  | 'inspects'
  | 'suspension'
  | 'family_id'
> {
  owner: string;
  requirements: number;
  /** The latest version that the reader's organization applies, if this one is later. */
  replaces_id: string | null;
}

export interface CataloguePage extends CatalogueEntry {
  checklist: Wording[];
}
