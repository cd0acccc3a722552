export const vault = {
  read: (key: string): string | null => localStorage.getItem(key),
  write: (key: string, value: string): void => localStorage.setItem(key, value),
  forget: (key: string): void => localStorage.removeItem(key),
};
