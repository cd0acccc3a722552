import { backUp, type Tally } from '../backup/backup.ts';
import { catchUp, restore } from '../backup/restore.ts';
import { createOrganization } from '../base/create.ts';
import { addDataset, listDatasets, removeDataset, type Dataset } from '../eudr/datasets.ts';
import { setRegulationLists } from '../eudr/regulation-lists.ts';
import type { Services } from '../services.ts';
import { issueToken } from '../sign-in/credentials.ts';
import { journalRows } from '../sync/journal-lines.ts';
import { verify, type Verdict } from './verify.ts';

/** What the command line can ask of a store. Input and result are JSON, since a running server may do the work. */
export const TASKS = {
  async createOrganization(
    services: Services,
    organization: unknown,
  ): Promise<{ org_id: string; token: string }> {
    const { org_id, user_id, roles } = await createOrganization(services, organization);
    const { id, token } = await issueToken(services.db, {
      org_id,
      user_id,
      roles,
      name: 'Created with the organization',
      facility_ids: [],
    });
    await journalRows(services, 'credentials', { id });
    await services.identity.hosted?.syncMembers();
    return { org_id, token };
  },
  backUp: (services: Services, file: string): Promise<Tally> => backUp(services, file),
  restore,
  catchUp,
  confirmClock: ({ clock }: Services): Promise<object> => clock.confirm().then(() => ({})),
  addDataset,
  listDatasets: (services: Services): Promise<Dataset[]> => listDatasets(services),
  removeDataset,
  setRegulationLists,
  verify: ({ aside }: Services): Promise<Verdict> => aside(verify),
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export const perform = <Name extends TaskName>(
  services: Services,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResult<Name>> =>
  (TASKS[name] as (services: Services, input: unknown) => Promise<TaskResult<Name>>)(services, input);
