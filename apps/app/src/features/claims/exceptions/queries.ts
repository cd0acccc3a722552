import { useLocal, type Local } from '~/data/queries';

export const useAgentName = (agentId: string | number | undefined): Local<{ name: string }> =>
  useLocal(['agent', agentId], (db) =>
    db.selectFrom('users').select('name').where('id', '=', String(agentId)).executeTakeFirst(),
  );
