import { createStore } from './store';
import { vault } from './vault';

const KEY = 'server_url';
const address = createStore(vault.read(KEY) ?? '');

/** Empty until the user has given it. */
export const serverUrl = address.get;
export const useServerUrl = address.use;

/**
 * Stores the server's address. It is undefined on the web, where the server is the one that the page came
 * from.
 */
export const setServerUrl: ((url: string) => void) | undefined = (url) => {
  vault.write(KEY, url);
  address.set(url);
};
