import { z } from 'zod';
import { defineCommand, type Books, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import type { Role } from '../engine/roles.ts';
import { sayFlaw } from '../forms/flaws.ts';
import { compareNames } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { EXAMPLE_REQUIREMENTS, type Wording } from './example-standard.ts';
import { flawsOfChecklist } from './logic.ts';
import {
  CUSTODY_MODELS,
  INSPECTED_KINDS,
  requirements,
  standards,
  SUSPENSIONS,
  type Requirement,
  type Standard,
} from './records.ts';
import { familyOfScheme, SCHEMES, type Scheme } from './schemes.ts';
import { latestFirst } from './version-order.ts';

/** The catalogue is kept as the books of an organization that has no members. */
export const CATALOGUE_ID = '00000000-0000-4000-8000-00000000ca7a';

export const AUTHOR_ROLES: readonly Role[] = ['admin', 'standard_setter'];

export const checklistOf = (view: View, standardId: string | null | undefined): Requirement[] =>
  view
    .where(requirements, 'standard_id', standardId)
    .filter((requirement) => !requirement.deleted_at)
    .sort((a, b) => a.position - b.position || compareNames(a.code, b.code));

function needOwn(context: Context, id: string, field: string): Standard {
  const standard = context.need(standards, id, field);
  if (standard.deleted_at) refuse('standard_discarded', { field });
  return standard.owner_org_id === context.orgId ? standard : refuse('standard_not_yours', { field });
}

export function needDraft(context: Context, id: string, field = 'standard_id'): Standard {
  const standard = needOwn(context, id, field);
  return standard.state === 'draft' ? standard : refuse('standard_published', { field });
}

export function needApplied(books: Books, id: string): Standard {
  const field = 'standard_id';
  const standard = books.need(standards, id, field);
  if (standard.state === 'draft') refuse('standard_not_published', { field, id });
  return standard.applied ? standard : refuse('standard_not_applied', { field, id });
}

/** The applied version that an id names, be it a version's own id or that of its standard's first version. */
export function needFamily(books: Books, id: string): Standard {
  const versions = books.all(standards).filter(({ family_id }) => family_id === id);
  return latestFirst(versions).find(({ applied }) => applied) ?? needApplied(books, id);
}

/** What a held standard's claims are kept under, given that id or a version's. */
export const familyNamed = (books: Books, id: string): string =>
  books.all(standards).some(({ family_id }) => family_id === id)
    ? id
    : books.need(standards, id, 'standard_id').family_id;

/** The standards that the organization applies to producers, each once across its versions. Retired ones count only if all are. */
export function appliedFamilies(held: readonly Standard[]): string[] {
  const applied = held.filter((standard) => standard.applied && standard.inspects === 'producers');
  const current = applied.filter(({ state }) => state === 'published');
  return [...new Set((current.length > 0 ? current : applied).map(({ family_id }) => family_id))];
}

function checkVersionIsFree(
  context: Context,
  { id, family_id, edition }: Pick<Standard, 'id' | 'family_id' | 'edition'>,
): void {
  const isTaken = context
    .all(standards)
    .filter((other) => !other.deleted_at && other.owner_org_id === context.orgId)
    .some((other) => other.id !== id && other.family_id === family_id && other.edition === edition);
  if (isTaken) refuse('version_taken', { field: 'version' });
}

const settings = {
  name: input.name,
  version: input.code,
  compliant_months: z.int().min(12).max(60).nullish(),
  suspension: z
    .enum(SUSPENSIONS)
    .nullish()
    .describe('With `ends_claim`, a producer who is suspended under it can still sell.'),
  scheme: z
    .enum(SCHEMES)
    .nullish()
    .describe('All who name the same scheme, with the same custody, make one claim.'),
};

/** A scheme, once named, holds for all later versions. The version that first names it starts the scheme's claim. */
function claimOf(
  { id, custody }: Pick<Standard, 'id' | 'custody'>,
  named: Scheme | null | undefined,
  previous: Standard | undefined,
): Pick<Standard, 'scheme' | 'family_id'> {
  if (named && previous?.scheme && named !== previous.scheme)
    refuse('same_in_every_version', { field: 'scheme' });
  const scheme = previous?.scheme ?? named ?? null;
  return { scheme, family_id: scheme ? familyOfScheme(scheme, custody) : (previous?.family_id ?? id) };
}

export const createStandard = defineCommand({
  type: 'standard.create',
  writes: [standards],
  label: msg('New standard'),
  summary: 'Starts a draft: a new standard, or the next version of one.',
  schema: z.strictObject({
    id: input.id,
    ...settings,
    previous_id: input.id.nullish(),
    custody: z.enum(CUSTODY_MODELS).nullish(),
    inspects: z.enum(INSPECTED_KINDS).nullish(),
    start_from: z
      .enum(['previous', 'example'])
      .nullish()
      .describe("Copies the previous version's requirements, or those of the example. Empty by default."),
  }),
  roles: AUTHOR_ROLES,
  module: 'certification',
  makes: ({ id }) => [id],
  reads({ id, previous_id }, view) {
    view.get(standards, id);
    view.all(standards);
    checklistOf(view, previous_id);
  },
  decide({ id, name, version, previous_id, compliant_months, suspension, start_from, ...given }, context) {
    const previous = previous_id ? needOwn(context, previous_id, 'previous_id') : undefined;
    for (const field of ['custody', 'inspects'] as const)
      if (previous && given[field] && given[field] !== previous[field])
        refuse(field === 'custody' ? 'custody_is_fixed' : 'same_in_every_version', { field });
    const { custody, inspects } = previous ?? given;
    const claim = claimOf({ id, custody: custody ?? 'segregated' }, given.scheme, previous);
    const identity = { id, ...claim, edition: version };
    checkVersionIsFree(context, identity);
    context.insert(standards, {
      ...identity,
      name,
      state: 'draft',
      owner_org_id: context.orgId,
      previous_id,
      custody: custody ?? undefined,
      inspects: inspects ?? undefined,
      compliant_months: compliant_months ?? previous?.compliant_months,
      suspension: suspension ?? previous?.suspension,
      credit_rules: previous?.credit_rules,
    });
    if (!start_from) return;
    const copied: readonly Wording[] =
      start_from === 'example' ? EXAMPLE_REQUIREMENTS : checklistOf(context, previous_id);
    for (const [index, wording] of copied.entries())
      context.insert(requirements, { ...wording, id: undefined, standard_id: id, position: index + 1 });
  },
});

export const updateStandard = defineCommand({
  type: 'standard.update',
  writes: [standards],
  label: msg('Standard edited'),
  summary: "Changes a draft's name, version, validity or scheme.",
  schema: z.strictObject({ standard_id: input.id, ...settings }),
  roles: AUTHOR_ROLES,
  module: 'certification',
  reads: (_, view) => void view.all(standards),
  decide({ standard_id, name, version, compliant_months, suspension, scheme }, context) {
    const draft = needDraft(context, standard_id);
    const claim = scheme !== undefined && claimOf(draft, scheme, context.get(standards, draft.previous_id));
    checkVersionIsFree(context, { ...draft, ...claim, edition: version });
    context.update(standards, standard_id, {
      ...claim,
      name,
      edition: version,
      compliant_months: compliant_months ?? undefined,
      suspension: suspension ?? undefined,
    });
  },
});

const named = z.strictObject({ standard_id: input.id });

function readNamed({ standard_id }: z.output<typeof named>, view: View): void {
  view.get(standards, standard_id);
  checklistOf(view, standard_id);
}

export const discardStandard = defineCommand({
  type: 'standard.discard',
  label: msg('Draft standard discarded'),
  summary: "Archives a draft with its requirements, which frees its version's label.",
  schema: named,
  roles: AUTHOR_ROLES,
  module: 'certification',
  reads: readNamed,
  decide({ standard_id }, context) {
    if (context.get(standards, standard_id)?.deleted_at) return;
    needDraft(context, standard_id);
    const archived = { deleted_at: context.now };
    for (const { id } of checklistOf(context, standard_id)) context.update(requirements, id, archived);
    context.update(standards, standard_id, archived);
  },
});

const catalogueFor = (context: Context): Books | undefined =>
  context.org.type === 'standard_body' ? context.otherOrganization(CATALOGUE_ID) : undefined;

export const publishStandard = defineCommand({
  type: 'standard.publish',
  label: msg('Standard published'),
  summary: "Freezes a draft and applies it to its owner. A standard body's goes into the catalogue.",
  schema: named,
  roles: AUTHOR_ROLES,
  module: 'certification',
  reads: readNamed,
  decide({ standard_id }, context) {
    needDraft(context, standard_id);
    const checklist = checklistOf(context, standard_id);
    if (checklist.length === 0) refuse('standard_empty');
    const [broken] = flawsOfChecklist(checklist);
    if (broken) refuse('checklist_broken', { code: broken.code, fault: sayFlaw(broken.flaw) });
    const published = context.update(standards, standard_id, { state: 'published', applied: true });
    catalogueFor(context)?.insert(standards, { ...published, applied: false });
    context.announce(standard_id);
  },
});

export const retireStandard = defineCommand({
  type: 'standard.retire',
  label: msg('Standard retired'),
  summary: 'Ends new inspections against a version. Standings earned under it run their course.',
  schema: named,
  roles: AUTHOR_ROLES,
  module: 'certification',
  reads: readNamed,
  decide({ standard_id }, context) {
    if (needOwn(context, standard_id, 'standard_id').state === 'draft') refuse('standard_not_published');
    context.update(standards, standard_id, { state: 'retired' });
    catalogueFor(context)?.update(standards, standard_id, { state: 'retired' });
  },
});

/** A published checklist never changes, so a copy that is held already is whole. */
export function copyChecklist(from: View, to: Books, standardId: string): void {
  if (checklistOf(to, standardId).length > 0) return;
  for (const requirement of checklistOf(from, standardId)) to.insert(requirements, requirement);
}

export const applyStandard = defineCommand({
  type: 'standard.apply',
  label: msg('Standard applied'),
  summary: 'Takes a published standard from the catalogue, so that producers can be inspected against it.',
  schema: named,
  roles: ['admin'],
  module: 'certification',
  reads: readNamed,
  decide({ standard_id }, context) {
    const held = context.get(standards, standard_id);
    if (held?.state === 'draft') refuse('standard_not_published', { field: 'standard_id' });
    const catalogue = held?.applied ? undefined : context.otherOrganization(CATALOGUE_ID);
    if (!catalogue) return;
    const listed = catalogue.need(standards, standard_id, 'standard_id');
    if (listed.state !== 'published') refuse('standard_not_published', { field: 'standard_id' });
    if (held) context.update(standards, standard_id, { applied: true });
    else context.insert(standards, { ...listed, applied: true });
    copyChecklist(context.otherOrganization(listed.owner_org_id) as Books, context, standard_id);
    context.announce(standard_id);
  },
});

/** Sent by the server alone, to each organization that holds a copy. */
export const noteRetirement = defineCommand({
  type: 'standard.note_retirement',
  summary: "Marks a copy as retired, after its owner's.",
  schema: named,
  roles: ['admin'],
  reads: readNamed,
  decide: ({ standard_id }, context) => void context.update(standards, standard_id, { state: 'retired' }),
});

/** Lets a buyer name the claims of its goods. It does not make the buyer apply those standards. */
export function introduceStandards(seller: View, buyer: Books, claims: Record<string, number>): void {
  const known = new Set(buyer.all(standards).map(({ id }) => id));
  for (const standard of seller.all(standards)) {
    if (claims[standard.family_id] && standard.state !== 'draft' && !known.has(standard.id))
      buyer.insert(standards, { ...standard, applied: false });
  }
}
