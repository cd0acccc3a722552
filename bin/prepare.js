// npm runs this before it packs the product, also for an install from git: the package ships the built web app.
import { prepare, step } from './launcher.js';

// It also runs after the launcher's own install, which goes on to build only what it needs.
if (!process.env.COMMODITY_TRACE_INSTALLING) {
  const { node, env } = prepare();
  if (!step(node, ['scripts/build-web.ts'], env)) process.exit(1);
}
