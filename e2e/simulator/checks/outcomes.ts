import assert from 'node:assert/strict';
import type { SentChange } from '../network.ts';
import type { World } from '../world.ts';

const isOpen = (status: number) => status === 202 || status === 424;

/** What cannot be sent without the person. Once they are erased, no device keeps it for a restore. */
const PERSONAL = /^(plot|inspection|corrective_action|finding|screening|person|farm_action|case)\./;

function erasedChanges(sent: SentChange[]) {
  const subjects = new Set(
    sent.flatMap(({ type, data }) =>
      type.endsWith('.withdraw_consent') ? [data.producer_id ?? data.person_id] : [],
    ),
  );
  const isAboutOne = ({ data }: SentChange) => Object.values(data).some((value) => subjects.has(value));
  const personal = sent.filter(({ type }) => PERSONAL.test(type));
  // A plot or an inspection names its producer, and what follows names only the plot or the inspection.
  for (const change of [...personal, ...personal])
    if (change.data.id && isAboutOne(change)) subjects.add(change.data.id);
  return new Set(personal.filter(isAboutOne).map(({ id }) => id));
}

/** Each change has one outcome, which nothing takes back. Gives those that were applied, in that order. */
export async function checkOutcomes({ server, network, phones, queued, idle }: World): Promise<SentChange[]> {
  const { sent, replies, era } = network;
  const named = (id: string) => `${sent.get(id)?.type} ${id}`;

  const outcomes = new Map<string, number>();
  for (const { id, status } of await server.query('select id, status from verdicts order by n')) {
    assert(!outcomes.has(id), `${named(id)} was decided again after its outcome`);
    if (!isOpen(status)) outcomes.set(id, status);
  }
  for (const { id, status, code } of replies.filter((reply) => reply.era === era && !isOpen(reply.status))) {
    assert.notEqual(code, 'could_not_apply', `${named(id)} crashed`);
    if (code !== 'change_id_reused')
      assert.equal(outcomes.get(id), status, `${named(id)} was answered with another outcome`);
  }
  const answered = new Set(replies.map(({ id }) => id));
  for (const id of queued)
    assert(
      answered.has(id) || (network.handedIn.has(id) && outcomes.has(id)),
      `${named(id)} left its queue unanswered`,
    );

  const shownAsProblem = new Set<string>();
  for (const phone of phones) {
    assert.deepEqual(
      await phone.entries('queued', 'applied', 'resend', 'withdrawn'),
      [],
      'A queue did not drain',
    );
    for (const { id, state } of await phone.entries('waiting', 'held'))
      assert(!outcomes.has(id), `${named(id)} is ${state} on its device, and decided on the server`);
    for (const { id } of await phone.entries('refused', 'conflict', 'waiting', 'held'))
      shownAsProblem.add(id);
  }

  // After a restore, devices may resend in another order than before. What no longer fits is shown to its user.
  const keepers = new Set(
    (await server.query(`select id from users where roles ? 'admin' and roles ? 'case_worker'`)).map(
      ({ id }) => id,
    ),
  );
  const erased = erasedChanges([...sent.values()]);
  for (const { id } of replies.filter(({ status }) => status === 200)) {
    if (outcomes.get(id) === 200 || erased.has(id) || idle.has(id)) continue;
    // Only a case worker's device keeps these, and these restores have no journal to bring them back from.
    if (sent.get(id)?.type.startsWith('case.') && !keepers.has(sent.get(id)!.user_id)) continue;
    const wasToldSince = replies.some((reply) => reply.id === id && reply.era === era);
    assert(wasToldSince || shownAsProblem.has(id), `${named(id)} was acknowledged, and is lost`);
  }
  return [...outcomes].flatMap(([id, status]) => (status === 200 && sent.get(id)) || []);
}
