import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { HoldNotices } from '~/features/ledger/hold-notices';
import { readActiveRecalls } from './queries';

/** The recalls that hold goods in stock, in a process or on their way here, and those whose buyers have yet to be told. */
export function ActiveHolds(): ReactNode {
  const active = useLocal(['active holds'], readActiveRecalls);
  return active?.length ? <HoldNotices recallIds={active} /> : null;
}
