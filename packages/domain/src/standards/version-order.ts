import { compareKeys } from '../values/order.ts';
import type { Standard } from './records.ts';

type Version = Pick<
  Standard,
  'id' | 'family_id' | 'owner_org_id' | 'previous_id' | 'edition' | 'state' | 'created_at'
>;

/** So that 10.0 comes after 9.0, on every device alike. */
const editionKey = ({ edition }: Version): string =>
  edition.replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/**
 * Latest first, in whatever order they were applied. Each version names the one before it. Where the organization
 * lacks one in between, the publisher's numbers decide.
 */
export function latestFirst<Held extends Version>(held: readonly Held[]): Held[] {
  const byId = new Map(held.map((version) => [version.id, version]));
  function descendsFrom(version: Version, ancestor: Version): boolean {
    const previous = byId.get(version.previous_id ?? '');
    return previous !== undefined && (previous.id === ancestor.id || descendsFrom(previous, ancestor));
  }
  const replaces = (later: Version, earlier: Version): boolean =>
    later.state !== 'draft' &&
    later.family_id === earlier.family_id &&
    later.owner_org_id === earlier.owner_org_id &&
    (descendsFrom(later, earlier) ||
      (!descendsFrom(earlier, later) && editionKey(later) > editionKey(earlier)));
  return held
    .map((version) => ({ version, newer: held.filter((other) => replaces(other, version)).length }))
    .sort((a, b) => a.newer - b.newer || compareKeys(b.version.created_at, a.version.created_at))
    .map(({ version }) => version);
}
