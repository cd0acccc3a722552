import { DEFAULT_ACCURACY_M, type Fix } from '@trace/domain/farms/plots/walk';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWorkplace } from '~/data/workplace';
import { watchPosition, type GpsTrouble } from '~/platform/gps';

/** A phone that has been silent for this long has lost the sky, and its holder may have moved on. */
const STALE_MS = 60_000;

export interface Gps {
  fix: Fix | undefined;
  trouble: GpsTrouble | undefined;
  /** The worst accuracy that is recorded, in metres. */
  limit_m: number;
}

export function useGps(onFix: (fix: Fix, limit_m: number) => void): Gps {
  const limit_m = Number(useWorkplace().remembered.gps_accuracy ?? DEFAULT_ACCURACY_M);
  const [fix, setFix] = useState<Fix>();
  const [trouble, setTrouble] = useState<GpsTrouble>();
  const take = useEffectEvent((next: Fix): void => (setFix(next), onFix(next, limit_m)));
  useEffect(() => watchPosition((next) => take(next), setTrouble), []);
  useEffect(() => {
    const timer = fix && setTimeout(() => setFix(undefined), STALE_MS);
    return () => clearTimeout(timer);
  }, [fix]);
  return { fix, trouble, limit_m };
}
