// The app's `~/` prefix, in the form in which dependency-cruiser takes it.
import { fileURLToPath } from 'node:url';

export default { resolve: { alias: { '~': fileURLToPath(new URL('../apps/app/src', import.meta.url)) } } };
