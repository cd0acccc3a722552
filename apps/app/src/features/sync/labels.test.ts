import { COMMANDS } from '@trace/domain/commands/registry';
import { COMMAND_LABELS } from './labels';

test('every command has a name for the sync screen', () => {
  expect(COMMANDS.map(({ type }) => type).filter((type) => !COMMAND_LABELS[type])).toEqual([]);
});
