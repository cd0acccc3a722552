import { unsettlesClaims } from '@trace/domain/ledger/reworks';
import { useLocal } from '~/data/queries';

/** Whether the claims on this device may be stated. They may not while the server works them out again. */
export function useAreClaimsSettled(): boolean {
  const opened = useLocal(['open reworks'], (db) =>
    db.selectFrom('reworks').select(['state', 'cause']).where('state', '=', 'open').execute(),
  );
  return !opened?.some(unsettlesClaims);
}
