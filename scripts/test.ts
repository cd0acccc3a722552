import { APP, run } from './tools.ts';

run('vitest', ['run', '--project', 'apart', '--project', 'together']);
// Most of the time goes to transforming the app once for each platform, which two workers do side by side.
run('jest', ['--maxWorkers=2'], APP);
