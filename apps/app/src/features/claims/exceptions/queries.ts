import { useLocal, type Local } from '~/data/queries';

export const useAgentName = (detailsAgentId: string | number | undefined): Local<{ name: string }> =>
  useLocal(['agent', detailsAgentId], (db) =>
    db.selectFrom('users').select('name').where('id', '=', String(detailsAgentId)).executeTakeFirst(),
  );
