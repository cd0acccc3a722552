import { newJournal, WorkspaceContext, WorkspaceView, writtenIn, type Journal } from './books.ts';
import { isSectioned, type Command, type Context, type Occasion, type View } from './command.ts';
import { isModuleOn, organizations } from './organization.ts';
import { Refusal, refuse, type Problem } from './refusals.ts';
import { hasAnyRole } from './roles.ts';
import type { Workspace } from './workspace.ts';

/** A command with data that has passed its schema. */
export interface Intent {
  command: Command;
  data: unknown;
}

export interface Decision extends Pick<Journal, 'touched' | 'announced'> {
  problem?: Problem;
  /** A fault in the command's own code. The change counts as `could_not_apply`. */
  crash?: unknown;
}

const redirected = ({ followers }: Workspace, { command, data }: Intent, view: View): unknown =>
  followers.reduce((sent, follower) => follower.redirect?.(sent, view, command) ?? sent, data);

/** Loads what a batch will read, in as few rounds as its reads are deep. */
export async function prefetch(workspace: Workspace, intents: readonly Intent[]): Promise<void> {
  const view = new WorkspaceView(workspace, workspace.storage.orgId);
  view.get(organizations, view.orgId);
  for (;;) {
    for (const intent of intents) {
      const [{ command }, data] = [intent, redirected(workspace, intent, view)];
      command.reads(data, view);
      for (const follower of workspace.followers) follower.reads?.(command.type, data, view);
    }
    if (!workspace.hasMisses) return;
    await workspace.loadMisses();
  }
}

/** Runs `act` and the followers to an end: all of its writes are in the workspace afterwards, or none. */
export async function attempt(
  workspace: Workspace,
  occasion: Occasion,
  act: (context: Context, journal: Journal) => void,
): Promise<Decision> {
  for (;;) {
    const journal = newJournal();
    let failure: Pick<Decision, 'problem' | 'crash'> | undefined;
    try {
      const [context, written] = [new WorkspaceContext(workspace, occasion, journal), writtenIn(journal)];
      act(context, journal);
      journal.admit = undefined;
      for (const follower of workspace.followers) follower.follow?.(written, context);
    } catch (error) {
      failure =
        error instanceof Refusal
          ? { problem: { code: error.code, details: error.details } }
          : { problem: { code: 'could_not_apply', details: {} }, crash: error };
    }
    // If the attempt asked for rows that were not loaded, they looked absent. Its result is then thrown away,
    // and it runs again with them.
    const isVoid = workspace.hasMisses;
    if (!isVoid && !failure) return journal;
    while (journal.undo.length > 0) journal.undo.pop()?.();
    if (!isVoid) return { ...failure, touched: [], announced: [] };
    await workspace.loadMisses();
  }
}

/** The one way that a change takes effect, on a device and on the server. */
export function decide(
  workspace: Workspace,
  occasion: Occasion,
  { command, data }: Intent,
): Promise<Decision> {
  return attempt(workspace, occasion, (context, journal) => {
    if (!hasAnyRole(occasion.actor.roles, command.roles)) refuse('role_not_allowed');
    if (command.module && !isModuleOn(context.org, command.module)) refuse('module_off');
    // Sections are enforced only on the server. A device holds nothing but its user's part, so it has nothing
    // to keep from them.
    if (isSectioned(occasion.actor) && context.side === 'server' && !command.reachesGuests)
      journal.admit = (record, row) =>
        workspace.followers.forEach((each) => each.admitRow?.(record, row, context));
    command.decide(redirected(workspace, { command, data }, context), context);
  });
}
