// Stand-ins for the modules that have native code. SQLite is real, through Node's own binding.
jest.mock('~/platform/sqlite', () => ({ openSqlite: async () => require('./phone').sqlite() }));
jest.mock('~/platform/startup', () => ({ useStartup: () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: () => undefined }) }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    deleteItemAsync: (key) => items.delete(key),
  };
});
