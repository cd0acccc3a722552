import type { Entry } from '@trace/device/storage/tables';
import type { Command } from '@trace/domain/engine/command';
import { createContext, use } from 'react';

/** A refused change that is being put right. The form of its command opens on its data, and sends it again. */
export interface Correction {
  entry: Entry;
  onDone: () => void;
}

export const Correcting = createContext<Correction | undefined>(undefined);

export function useCorrection({ type }: Pick<Command, 'type'>): Correction | undefined {
  const correction = use(Correcting);
  return correction?.entry.type === type ? correction : undefined;
}

/**
 * The name of a correction's draft. It includes the ids of the change's subject, by which an erasure finds a
 * producer's drafts.
 */
export const correctionDraft = ({ id, data }: Entry): string =>
  ['correction', id, data.id, data.producer_id].join(' ');
