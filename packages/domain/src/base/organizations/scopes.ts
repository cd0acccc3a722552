import { z } from 'zod';
import { defineCommand } from '../../engine/command.ts';
import { booksOf, changes, storeVerdict, type Follower } from '../../engine/follower.ts';
import { organizations } from '../../engine/organization.ts';
import { regulationListsSchema, scopeOf } from '../../engine/regulation.ts';
import { commodities } from './records.ts';

/** Sent by the server alone, to every organization, so that devices judge by the same lists. */
export const updateRegulationLists = defineCommand({
  type: 'organization.update_regulation_lists',
  summary: "Keeps the operator's changes to the covered codes and the country ratings with the organization.",
  schema: z.strictObject({ regulation_lists: regulationListsSchema }),
  roles: ['admin'],
  reads: (_, view) => view.all(commodities),
  decide: (lists, context) => void context.update(organizations, context.orgId, lists, 'verdict'),
});

/** Keeps each commodity's scope true to its HS code and to the lists. */
export const followScopes: Follower = {
  follow(written, context) {
    const areListsNew = written
      .of(organizations)
      .some((write) => write.before && changes(write, 'regulation_lists'));
    const recoded = written
      .of(commodities)
      .filter((write) => changes(write, 'hs_code'))
      .map(({ after }) => after);
    for (const commodity of areListsNew ? context.all(commodities) : recoded) {
      const books = booksOf(context, commodity);
      storeVerdict(books, commodities, commodity, scopeOf(commodity.hs_code, books.org.regulation_lists));
    }
  },
};
