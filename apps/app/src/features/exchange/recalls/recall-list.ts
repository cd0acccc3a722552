import type { Recall } from '@trace/domain/ledger/records';
import type { ListDefinition } from '~/lists/list-definition';

export const RECALL_LIST: ListDefinition<Recall> = {
  path: '/recalls',
  select: (db, _, { direction }) => db.selectFrom('recalls').selectAll().orderBy('at', direction),
  dates: { column: 'at', isInstant: true },
};
