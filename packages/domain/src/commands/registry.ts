import { CERTIFICATION_COMMANDS } from '../certification/commands.ts';
import { CUSTOM_FIELD_COMMANDS } from '../custom-fields/commands.ts';
import { EUDR_COMMANDS } from '../eudr/commands.ts';
import { PAYMENT_COMMANDS } from '../payments/commands.ts';
import { LOT_COMMANDS } from '../lots/commands.ts';
import { ORGANIZATION_COMMANDS } from '../organizations/commands.ts';
import { plotCommands } from '../plots/commands.ts';
import { producerCommands } from '../producers/commands.ts';
import { withdrawConsent } from '../producers/erasure.ts';
import { PROJECT_COMMANDS } from '../projects/commands.ts';
import type { Problem } from '../refusals.ts';
import { seasonCommands } from '../seasons/commands.ts';
import { schemaVersionOf, type Command } from './command.ts';
import { check, input } from './input.ts';
import type { Intent } from './run.ts';

export const COMMANDS: readonly Command[] = [
  ...ORGANIZATION_COMMANDS,
  ...CUSTOM_FIELD_COMMANDS,
  ...Object.values(producerCommands),
  withdrawConsent,
  ...PROJECT_COMMANDS,
  ...Object.values(plotCommands),
  ...LOT_COMMANDS,
  ...EUDR_COMMANDS,
  ...PAYMENT_COMMANDS,
  ...CERTIFICATION_COMMANDS,
  ...Object.values(seasonCommands),
];

const byType = new Map(COMMANDS.map((command) => [command.type, command]));

export const commandOfType = (type: string): Command | undefined => byType.get(type);

/** Turns a change as it was queued or sent, perhaps by an older app, into one that can be decided. */
export function readIntent(change: {
  type: string;
  schema_version?: number;
  data?: unknown;
}): Intent | Problem {
  const command = byType.get(change.type);
  const version = change.schema_version ?? (command && schemaVersionOf(command));
  if (!command || !version || version > schemaVersionOf(command))
    return { code: 'unknown_command', details: {} };
  const upgraded = (command.upgrades ?? [])
    .slice(version - 1)
    .reduce((data, upgrade) => upgrade(data), change.data);
  const { data, problems } = check(command.schema, upgraded, { abortEarly: true });
  return problems ? problems[0] : { command, data };
}

/** Reads the data as sent: a change refused for one bad field must still hold back those that build on it. */
export function idsMadeBy({ type, data }: { type: string; data?: unknown }): string[] {
  try {
    return (byType.get(type)?.makes?.(data) ?? []).flatMap((id) =>
      id ? (input.id.safeParse(id).data ?? []) : [],
    );
  } catch {
    return [];
  }
}

export const isIntent = (read: Intent | Problem): read is Intent => 'command' in read;
