import { APP, run } from './tools.ts';

run('vitest', ['run', '--project', 'apart', '--project', 'together']);
run('jest', [], APP);
