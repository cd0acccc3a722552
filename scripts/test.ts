import { APP, run } from './tools.ts';

run('vitest', ['run', '--exclude', 'e2e/strain/**']);
run('jest', [], APP);
