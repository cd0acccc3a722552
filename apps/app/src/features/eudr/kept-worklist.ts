import { readDraft, writeDraft } from '@trace/device/drafts';
import { REMAPPED, type PlotQuality } from '@trace/domain/eudr/reports';
import { useEffect } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';

const NAME = 'plots to map again';

type Kept = PlotQuality & { at: string };

/**
 * Stores the list of plots to map again, for a round without a signal, and gives the list that was last
 * stored. It is stored as a draft, which is deleted when a producer in it is erased. An erasure would not
 * find a neighbour's name or boundary there, so those are left out.
 */
export function useKeptWorklist(fresh: PlotQuality | undefined, isWanted: boolean): Kept | undefined {
  const { db } = useDevice();
  useEffect(() => {
    if (!fresh || isWanted) return;
    const flaws = fresh.flaws
      .filter(({ kind }) => REMAPPED.includes(kind))
      .map((flaw) => ({ ...flaw, other_geometry: undefined, other_producer_name: undefined }));
    void writeDraft(db, NAME, { ...fresh, flaws, at: new Date().toISOString() });
  }, [db, fresh, isWanted]);
  const kept = useLocal([NAME, isWanted], async (local) => (isWanted ? readDraft(local, NAME) : undefined));
  return (kept as Kept | null) ?? undefined;
}
