import assert from 'node:assert/strict';
import { createOrganization } from '../../apps/server/src/base/create.ts';
import { STAFF_ROLES } from './actions/settings.ts';
import type { Phone } from './phone.ts';
import type { Server } from './server.ts';
import { createWorld, type Opening, type World } from './world.ts';

/** All three buy and trade. The second also sets a standard, and the third also audits. */
const ORGANIZATIONS = [
  { code: 'COOP', type: 'producer_org', staff: 2 },
  { code: 'BODY', type: 'standard_body', staff: 1 },
  { code: 'AUDIT', type: 'auditor', staff: 0 },
];

const FURNITURE = `facility facility commodity commodity process_type custom_field price product
  plot plot project activity resource certificate season`.split(/\s+/);

async function furnish({ perform }: World, admin: Phone) {
  const draft = async () => {
    const { id } = await perform(admin, 'standard.create', { previous_id: null, start_from: null });
    for (const code of ['R1', 'R2']) await perform(admin, 'requirement.create', { standard_id: id, code });
    return id;
  };
  const standards = [await draft(), await draft()];
  for (const standard_id of standards) await perform(admin, 'standard.publish', { standard_id });
  await draft();

  for (const [index, held] of [standards, [standards[0]], [standards[1]], []].entries()) {
    const { id: producer_id } = await perform(admin, 'producer.create', { code: `P${index}` });
    for (const standard_id of held)
      await perform(admin, 'producer.set_status', { producer_id, standard_id, status: 'compliant' });
  }
  for (const noun of FURNITURE) await perform(admin, `${noun}.create`);
  for (let count = 0; count < 3; count++) await perform(admin, 'purchase.record', { receipt_no: null });

  // Something for each of the rarer commands to work on.
  const [{ id: producer_id }] = (await admin.rows('producers')).filter(({ code }) => code === 'P1');
  const { commodity_id } = await perform(admin, 'estimate.set', { producer_id, kg: 20 });
  await perform(admin, 'purchase.record', {
    producer_id,
    commodity_id,
    plot_id: null,
    gross_kg: 50,
    net_kg: 50,
    date: null,
    receipt_no: null,
  });
  for (const type of [
    'inspection.submit',
    'corrective_action.add',
    'statement.create',
    'user.create',
    'facility.create',
    'commodity.create',
  ])
    await perform(admin, type);
  for (const noun of [
    'user',
    'facility',
    'commodity',
    'requirement',
    'process_type',
    'statement',
    'price',
    'project',
  ]) {
    const { id } = await perform(admin, `${noun}.create`, noun === 'requirement' ? { code: 'Gone' } : {});
    await perform(admin, `${noun}.archive`, { id });
  }
}

/** Sets up the three organizations once, through their own devices, so that a seed spends its time on trouble. */
export async function prepareOpening(server: Server): Promise<Opening> {
  const world = createWorld(server, [], 0);
  const { dice, phones, orgIds } = world;
  const sync = async (phone: Phone) => assert(await world.sync(phone), phone.device.status.failure);
  async function enrol(org_id: string, user_id: string) {
    const phone = await world.openPhone(await world.signIn({ org_id, user_id }));
    phones.push(phone);
    await sync(phone);
    return phone;
  }

  const admins: Phone[] = [];
  for (const { staff, ...org } of ORGANIZATIONS) {
    const founding = { ...org, name: org.code, country: 'CI', admin_email: 'admin@example.org' };
    const { org_id, user_id } = await createOrganization(server.services, founding, {
      org_id: dice.id(),
      user_id: dice.id(),
    });
    const admin = await enrol(org_id, user_id);
    orgIds.push(org_id);
    admins.push(admin);
    await furnish(world, admin);
    for (let count = 0; count < staff; count++) {
      const { id } = await world.perform(admin, 'user.create', { roles: STAFF_ROLES });
      await sync(admin);
      await enrol(org_id, id);
    }
  }
  for (const admin of admins) {
    for (const org_id of orgIds.filter((id) => id !== admin.login.org_id))
      await world.perform(admin, 'partner.add', { org_id });
  }
  await world.perform(admins[0], 'share.grant', {
    to_org_id: orgIds[2],
    scope: 'audit',
    expires: '2199-01-01',
  });
  for (const admin of admins) await sync(admin);
  await world.perform(admins[2], 'finding.record', { severity: 'minor' });
  await sync(admins[2]);
  for (const phone of phones) await sync(phone);
  assert.deepEqual(
    world.network.replies.filter(({ code }) => code),
    [],
  );

  const blank = await world.openPhone(phones[0].login);
  for (const { device } of [...phones, blank]) await device.close();
  await server.backUp('opening');
  const credentials = await server.query('select id from credentials order by created_at');
  const { sent, replies } = world.network;
  return {
    sent,
    replies,
    orgIds,
    phones: phones.map(({ login, storage }) => ({ login, image: storage.save() })),
    blank: blank.storage.save(),
    credentialIds: credentials.map(({ id }) => id),
  };
}
