import type { Requirement } from './records.ts';

export const DETAILS = ['chapter', 'guidance', 'condition', 'evidence', 'questions', 'calculation'] as const;

/** All that a requirement says, apart from its place in a standard. */
export type Wording = Pick<Requirement, 'code' | 'text' | 'critical' | 'level'> &
  Partial<Pick<Requirement, (typeof DETAILS)[number]>>;

const CHAPTERS: Record<string, string> = { E: 'Environment', W: 'Fair work', S: 'Safety' };

const critical = (code: string, text: string): Wording => ({ code, text, critical: true, level: 1 });
const expected = (code: string, level: number, text: string): Wording => ({
  code,
  text,
  critical: false,
  level,
});

/** A starting point for an organization's own standard. It is no certification scheme's text. */
export const EXAMPLE_REQUIREMENTS: readonly Wording[] = [
  critical('E1', 'No forest has been cleared for the farm since 31 December 2020.'),
  critical('E2', 'No pesticide that the country bans is used or kept on the farm.'),
  expected('E3', 1, 'A strip of natural growth is left unsprayed along streams and springs.'),
  expected('E4', 1, 'Empty chemical containers are rinsed, pierced and handed in, never reused.'),
  expected('E5', 2, 'Shade trees of several native kinds grow among the crop.'),
  expected('E6', 2, 'The soil is kept covered, and prunings and husks are returned to it.'),
  critical('W1', 'No child under 15 is employed, and family help never keeps a child from school.'),
  critical('W2', 'Nobody under 18 sprays, carries heavy loads or works with a machete.'),
  critical('W3', 'Everyone works by free choice: no papers, wages or debts are held to keep them.'),
  expected('W4', 1, 'Hired workers get at least the legal minimum wage, on the agreed day.'),
  expected('W5', 1, 'Women and men get the same pay for the same work.'),
  expected('W6', 2, 'Workers know whom to complain to, and can do so without fear.'),
  expected('S1', 1, 'Whoever sprays is trained, and wears gloves, boots and a mask.'),
  expected('S2', 1, 'Chemicals are locked away from children, food and sleeping rooms.'),
  expected('S3', 2, 'Workers have safe drinking water and a first-aid kit within reach.'),
].map((wording) => ({ ...wording, chapter: CHAPTERS[wording.code.charAt(0)] }));
