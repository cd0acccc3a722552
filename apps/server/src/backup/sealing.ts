// The off-site copy is in the `age` format, so the standard tool can open it too.
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export const SEALED = '.age';

/** Loaded only where it is used, since it would add to every start. */
const age = (): Promise<typeof import('age-encryption')> => import('age-encryption');

const streamOf = (file: string): ReadableStream<Uint8Array> =>
  Readable.toWeb(createReadStream(file)) as ReadableStream<Uint8Array>;

/** Writes a new secret key, and gives the public one. */
export async function createKey(file: string): Promise<string> {
  const { generateX25519Identity, identityToRecipient } = await age();
  const identity = await generateX25519Identity();
  const recipient = await identityToRecipient(identity);
  await writeFile(file, `# public key: ${recipient}\n${identity}\n`, { mode: 0o600, flag: 'wx' });
  return recipient;
}

export async function seal(file: string, target: string, recipient: string): Promise<void> {
  const encrypter = new (await age()).Encrypter();
  encrypter.addRecipient(recipient);
  await mkdir(dirname(target), { recursive: true });
  await pipeline(await encrypter.encrypt(streamOf(file)), createWriteStream(target));
}

/** A file's content. One whose name ends in `.age` is opened with the secret key in `keyFile`. */
export async function contentOf(file: string, keyFile: string | undefined): Promise<Readable> {
  if (!file.endsWith(SEALED)) return createReadStream(file);
  if (!keyFile) throw new Error(`${file} is encrypted. Name the file of its secret key with --key.`);
  const identity = /^AGE-SECRET-KEY-\S+/m.exec(await readFile(keyFile, 'utf8'))?.[0];
  if (!identity) throw new Error(`${keyFile} holds no secret key.`);
  const decrypter = new (await age()).Decrypter();
  decrypter.addIdentity(identity);
  try {
    return Readable.from(await decrypter.decrypt(streamOf(file)), { objectMode: false });
  } catch (cause) {
    throw new Error(`${file} is damaged, or was encrypted to another key.`, { cause });
  }
}
