import { APP, run } from './tools.ts';

run('vitest', ['run']);
run('jest', [], APP);
