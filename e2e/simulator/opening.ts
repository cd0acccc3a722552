import assert from 'node:assert/strict';
import { userCommands } from '@trace/domain/base/organizations/users';
import { createInvitation } from '@trace/domain/suppliers/invitations';
import { createOrganization } from '../../apps/server/src/base/create.ts';
import { readDiligence, signDiligence } from '../../apps/server/src/eudr/diligence.ts';
import { runAsServer } from '../../apps/server/src/sync/push.ts';
import { STAFF_ROLES } from './actions/settings.ts';
import { DAY_MS, type Phone } from './phone.ts';
import type { Server } from './server.ts';
import { createWorld, type Opening, type World } from './world.ts';

/** All three buy and trade. The second also sets a standard, and the third also audits. */
const ORGANIZATIONS = [
  { code: 'COOP', type: 'producer_org', staff: 2 },
  { code: 'BODY', type: 'standard_body', staff: 1 },
  { code: 'AUDIT', type: 'auditor', staff: 0 },
];

const FURNITURE = `facility facility commodity commodity process_type custom_field price product
  plot plot project supply activity resource certificate season person`.split(/\s+/);

async function furnish({ perform }: World, admin: Phone) {
  const sections = [];
  for (const index of [0, 1, 2])
    sections.push((await perform(admin, 'section.create', { name: `Section ${index}` })).id);
  const draft = async (terms = {}) => {
    const plain = { previous_id: null, start_from: null, scheme: null, suspension: null, custody: null };
    const { id } = await perform(admin, 'standard.create', { ...plain, ...terms });
    for (const code of ['R1', 'R2']) await perform(admin, 'requirement.create', { standard_id: id, code });
    return id;
  };
  const standards = [
    await draft({ custody: 'mass_balance' }),
    await draft({ scheme: 'fairtrade', suspension: 'ends_claim' }),
  ];
  for (const standard_id of standards) await perform(admin, 'standard.publish', { standard_id });
  await draft({ custody: 'mass_balance' });

  for (const [index, held] of [standards, [standards[0]], [standards[1]], []].entries()) {
    const { id: producer_id } = await perform(admin, 'producer.create', {
      code: `P${index}`,
      section_id: sections[index % 2],
    });
    for (const standard_id of held)
      await perform(admin, 'producer.set_status', { producer_id, standard_id, status: 'compliant' });
  }
  for (const noun of FURNITURE) await perform(admin, `${noun}.create`);
  for (let count = 0; count < 3; count++) await perform(admin, 'purchase.record', { receipt_no: null });

  // Something for each of the rarer commands to work on.
  await perform(admin, 'resource.create', { kind: 'budget' });
  await perform(admin, 'case.open');
  const [{ id: producer_id }] = (await admin.rows('producers')).filter(({ code }) => code === 'P1');
  const { commodity_id } = await perform(admin, 'estimate.set', { producer_id, kg: 20 });
  await perform(admin, 'purchase.record', {
    producer_id,
    commodity_id,
    plot_id: null,
    gross_kg: 50,
    weighing: null,
    net_kg: 50,
    date: null,
    receipt_no: null,
  });
  for (const type of [
    'inspection.submit',
    'corrective_action.add',
    'round.create',
    'round.assign',
    'statement.create',
    'supplier.create',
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
    'supply',
  ]) {
    const { id } = await perform(admin, `${noun}.create`, noun === 'requirement' ? { code: 'Gone' } : {});
    await perform(admin, `${noun}.archive`, { id });
  }
}

/** A program sends what happened years ago, so that devices' windows have something to leave out. */
async function enterHistory({ dice, network }: World, admin: Phone) {
  const { token, ...member } = admin.login;
  const [[facility], [commodity], producers] = await Promise.all(
    ['facilities', 'commodities', 'producers'].map(async (table) =>
      (await admin.rows(table)).filter((row) => !row.deleted_at),
    ),
  );
  const place = { facility_id: facility.id, commodity_id: commodity.id };
  const changes = [2, 4].flatMap((yearsAgo) => {
    const updated_at = new Date(Date.now() - yearsAgo * 366 * DAY_MS).toISOString();
    const bought = producers.slice(0, 3).map(({ id: producer_id }, index) => ({
      ...place,
      id: dice.id(),
      lot_id: dice.id(),
      producer_id,
      gross_kg: 9,
      weighing: null,
      net_kg: 9,
      price_per_kg: '1000',
      currency: 'XOF',
      paid: index === 0,
    }));
    // One lot of each year stays in stock.
    const blend = {
      facility_id: facility.id,
      inputs: bought.slice(0, 2).map(({ lot_id }) => ({ lot_id, qty: 9 })),
      outputs: [{ lot_id: dice.id(), commodity_id: commodity.id, qty: 18 }],
    };
    return [
      ...bought.map((data) => ({ type: 'purchase.record', data })),
      { type: 'lot.transform', data: blend },
    ].map((change) => ({ ...change, id: dice.id(), updated_at }));
  });
  await network.fetchFor(member, async () => undefined)('/sync', {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ device_id: 'office', sent_at: new Date().toISOString(), changes }),
  });
}

/** Only the server makes a link or takes a signature. Devices can then revoke the one and withdraw the other. */
async function inviteAndSign({ services }: Server, { dice }: World, admin: Phone) {
  const { org_id, user_id } = admin.login;
  const expires = new Date(Date.now() + 30 * DAY_MS).toISOString().slice(0, 10);
  await runAsServer(services, org_id, createInvitation, {
    id: dice.id(),
    invitee: 'buyer',
    name: 'Buyer',
    expires,
    secret_hash: org_id,
  });
  const [{ id }] = await admin.rows('lots');
  const { digest } = (await readDiligence(services, org_id, id)).report;
  const caller = { orgId: org_id, actor: { user_id } };
  await signDiligence(services, caller, id, {
    conclusion: 'not_negligible',
    signer_name: 'Admin',
    signer_function: 'Manager',
    seen: digest,
  });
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
    const [{ id, version, roles }] = await admin.rows('users');
    await admin.device.run(userCommands.update, {
      id,
      base_version: version,
      roles: [...roles, 'case_worker'],
    });
    await sync(admin);
    orgIds.push(org_id);
    admins.push(admin);
    await furnish(world, admin);
    await sync(admin);
    await enterHistory(world, admin);
    for (let count = 0; count < staff; count++) {
      const section_ids = (await admin.rows('sections'))
        .filter(({ name }) => name === 'Section 1')
        .slice(0, count)
        .map(({ id }) => id);
      const { id } = await world.perform(admin, 'user.create', { roles: STAFF_ROLES, section_ids });
      await sync(admin);
      await enrol(org_id, id);
    }
  }
  for (const admin of admins) {
    for (const org_id of orgIds.filter((id) => id !== admin.login.org_id))
      await world.perform(admin, 'partner.add', { org_id });
  }
  await sync(admins[0]);
  for (const admin of admins.slice(1)) await sync(admin);
  await sync(admins[0]);
  await world.perform(admins[0], 'assessment.request', { supplier_org_id: orgIds[1] });
  await world.perform(admins[0], 'share.grant', {
    to_org_id: orgIds[2],
    scope: 'audit',
    expires: '2199-01-01',
  });
  for (const admin of admins) await sync(admin);
  await world.perform(admins[2], 'finding.record', { severity: 'minor' });
  await sync(admins[2]);
  await inviteAndSign(server, world, admins[0]);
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
