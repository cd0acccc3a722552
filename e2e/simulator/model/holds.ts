/** Which recalls have reached each lot, and which still hold it. The model shares no code with the product. */
export function modelOfHolds(recallsAt: (lotId: string) => string[]) {
  /** In the order of making, so each comes after its sources. `sent` are the holds that travel with a sale. */
  const lots = new Map<
    string,
    { sources: string[]; reached: Set<string>; held: Set<string>; sent?: Set<string>; isUndone?: boolean }
  >();

  return {
    make(id: string, sources: string[]) {
      const held = sources.flatMap((source) => [...(lots.get(source)!.sent ?? lots.get(source)!.held)]);
      lots.set(id, { sources, reached: new Set(held), held: new Set(held) });
    },
    sell: (id: string) => (lots.get(id)!.sent = new Set(lots.get(id)!.held)),
    takeBack: (id: string) => delete lots.get(id)!.sent,
    undo: (id: string) => (lots.get(id)!.isUndone = true),
    leaveOut: (id: string, gone: (source: string) => boolean) =>
      (lots.get(id)!.sources = lots.get(id)!.sources.filter((source) => !gone(source))),
    release: (id: string, recallId: string) => lots.get(id)!.held.delete(recallId),
    heldBy: (id: string) => [...lots.get(id)!.held].toSorted(),

    /** After each change: a recall that begins anew flows down to everything, and one that no longer begins ebbs away. */
    flow() {
      const fresh = new Map<string, string[]>();
      for (const [id, lot] of lots) {
        fresh.set(id, []);
        if (lot.isUndone) continue;
        const own = recallsAt(id);
        fresh.set(id, [
          ...own.filter((recall) => !lot.reached.has(recall)),
          ...lot.sources.flatMap((source) => fresh.get(source)!),
        ]);
        const isGone = (recall: string) =>
          !own.includes(recall) && !lot.sources.some((source) => lots.get(source)!.reached.has(recall));
        const gone = [...lot.reached].filter(isGone);
        for (const recalls of [lot.reached, lot.held, lot.sent]) {
          for (const recall of gone) recalls?.delete(recall);
          for (const recall of fresh.get(id)!) recalls?.add(recall);
        }
      }
    },
  };
}
