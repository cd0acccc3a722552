// A phone's database is encrypted with SQLCipher. The server can give its key again, because a Keystore may lose
// what it holds, and the unsent work must outlive that.
import type { Sqlite } from './sqlite.ts';

export interface DatabaseFile extends Sqlite {
  /** Closes it and deletes it. A failure to delete may pass in silence. */
  remove(): Promise<void>;
}

export interface CipherParts {
  /** Opens a file, or creates it. */
  open(name: string, key?: string): Promise<DatabaseFile>;
  storedKey: string | null;
  storeKey(key: string): void;
  /** Asks the server. The key is 32 bytes in hex. */
  fetchKey(): Promise<string>;
}

const SUFFIX = '.encrypted';

/** In this form SQLCipher takes the bytes as they are, and spends no time on stretching a password. */
const raw = (key: string): string => `x'${key}'`;

const first = async (file: Sqlite, sql: string): Promise<unknown> =>
  Object.values((await file.execute(sql, []))[0] ?? {})[0];

const hasTables = async (file: Sqlite): Promise<boolean> =>
  Boolean(await first(file, 'select count(*) from sqlite_master'));

/** A database's version and the number of rows in each table, to compare a copy with its original. */
async function contentsOf(file: Sqlite): Promise<string> {
  const found = [await first(file, 'pragma user_version')];
  const tables = await file.execute("select name from sqlite_master where type = 'table' order by name", []);
  for (const { name } of tables)
    found.push(name, await first(file, `select count(*) from "${name as string}"`));
  return JSON.stringify(found);
}

/** Throws unless the copy reads back whole. */
async function copyEncrypted(parts: CipherParts, plain: Sqlite, name: string, key: string): Promise<void> {
  // An earlier try may have left a part of a copy.
  await (await parts.open(name + SUFFIX, raw(key))).remove();
  const path = (await first(plain, "select file from pragma_database_list where name = 'main'")) as string;
  const version = (await first(plain, 'pragma user_version')) as number;
  await plain.execute('attach database ? as copy key ?', [path + SUFFIX, raw(key)]);
  await plain.execute("select sqlcipher_export('copy')", []);
  await plain.execute(`pragma copy.user_version = ${version}`, []);
  await plain.execute('detach database copy', []);
  const copy = await parts.open(name + SUFFIX, raw(key));
  const copied = await contentsOf(copy).finally(() => copy.close());
  if (copied !== (await contentsOf(plain))) throw new Error('The encrypted copy differs from the database.');
}

/** Puts an encrypted copy in the place of an earlier version's file. If that fails, as on a full phone, the file stays. */
async function convert(parts: CipherParts, name: string, key: string): Promise<void> {
  const plain = await parts.open(name);
  try {
    await copyEncrypted(parts, plain, name, key);
  } catch {
    await plain.close();
    // The unfinished copy is removed, since it would take up the room that is left.
    return (await parts.open(name + SUFFIX, raw(key))).remove();
  }
  await plain.remove();
}

async function isUnconverted(parts: CipherParts, name: string): Promise<boolean> {
  const plain = await parts.open(name);
  const isUsed = await hasTables(plain);
  await (isUsed ? plain.close() : plain.remove());
  return isUsed;
}

/**
 * Opens the encrypted database, converting an earlier version's file first. As long as the unencrypted file
 * exists it is the real database, so the app can be ended at any moment of a conversion.
 */
export async function openEncrypted(parts: CipherParts, name: string): Promise<Sqlite> {
  const { storedKey } = parts;
  if (await isUnconverted(parts, name)) {
    if (storedKey) await convert(parts, name, storedKey);
    // Work must not wait for a connection. With the key, the next start converts the file.
    else
      parts.fetchKey().then(
        (key) => parts.storeKey(key),
        () => undefined,
      );
    if (await isUnconverted(parts, name)) return parts.open(name);
  }

  const key = storedKey ?? (await parts.fetchKey());
  const file = await parts.open(name + SUFFIX, raw(key));
  // A wrong key shows at the first read, and is not kept.
  await hasTables(file).catch((error: unknown) => file.close().then(() => Promise.reject(error)));
  if (!storedKey) parts.storeKey(key);
  return file;
}
