import { plain, type Actions, type User } from './user.ts';

const named = ({ below }: User) => ({ name: `Section ${below(40)}` });

/** Sections, and the moves of members and collection points between them. */
export const SECTION_ACTIONS: Actions = {
  ...plain('section', 'sections', named, named),
  'section.add_members': [
    8,
    async ({ idOf }) => ({
      section_id: await idOf('sections'),
      producer_ids: [await idOf('producers'), await idOf('producers')],
    }),
  ],
};
