import { box } from '../../support/rasters.ts';
import { plain, renamed, type Actions, type User } from './user.ts';

const fileKey = ({ org_id, id }: User) => `org/${org_id}/${id()}.pdf`;

export const SUPPLIER_ACTIONS: Actions = {
  ...plain('supplier', 'suppliers', renamed, ({ word }) => ({ address: word() })),
  'supplier.merge': [
    2,
    async ({ idOf }) => {
      const from_id = await idOf('suppliers');
      return { from_id, into_id: await idOf('suppliers', ({ id }) => id !== from_id) };
    },
  ],
  'supplier.file_plots': [
    2,
    async ({ idOf, word, below }) => ({
      supplier_id: await idOf('suppliers'),
      plots: [{ ref: word(), country: 'GH', geometry: box(-2 + below(50) / 100, 6) }],
    }),
  ],
  'lot.correct_supplier': [
    2,
    async ({ idOf, reason }) => ({
      lot_id: await idOf('lots', ({ made_by }) => made_by === 'intake'),
      supplier_id: await idOf('suppliers'),
      reason,
    }),
  ],
  'invitation.revoke': [1, async ({ anyIdOf }) => ({ id: await anyIdOf('invitations') })],
  'supplier_request.create': [
    3,
    async ({ id, idOf, word }) => ({
      id: id(),
      supplier_id: await idOf('suppliers'),
      topic: 'plots',
      text: word(),
    }),
  ],
  'supplier_request.answer': [
    2,
    async ({ idOf, word }) => ({
      id: await idOf(
        'supplier_requests',
        ({ direction, partner_org_id }) => direction === 'in' || !partner_org_id,
      ),
      answer: word(),
    }),
  ],
  'supplier_request.review': [
    2,
    async ({ idOf, pick }) => ({
      id: await idOf('supplier_requests', ({ direction }) => direction === 'out'),
      state: pick(['closed', 'asked']),
    }),
  ],
  ...plain(
    'document',
    'documents',
    async (user) => ({
      kind: 'land_title',
      title: user.word(),
      file_key: fileKey(user),
      plot_id: await user.idOf('plots'),
    }),
    ({ word, chance }) => ({ title: word(), travels: chance(50) }),
  ),
  'risk_assessment.answer': [
    2,
    async ({ idOf, word, pick }) => ({
      lot_id: await idOf('lots'),
      judgements: { [pick(['mixing', 'governance'])]: { risk: 'negligible', note: word() } },
    }),
  ],
  'risk_assessment.withdraw': [
    1,
    async ({ idOf, reason }) => ({
      id: await idOf('risk_assessments', ({ state }) => state !== 'draft'),
      reason,
    }),
  ],
};
