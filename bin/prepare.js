// npm runs this before it packs the product, also for an install from git: the package ships the built web app.
import { prepare, step } from './launcher.js';

// It also runs inside two installs that need no build: the launcher's own, and the one that npm makes in a git
// clone (marked by pacote), after which it runs this again to pack.
if (!process.env.COMMODITY_TRACE_INSTALLING && !process.env._PACOTE_NO_PREPARE_) {
  const { node, env } = prepare();
  if (!step(node, ['scripts/build-web.ts'], env)) process.exit(1);
}
