import { randomUUID } from 'node:crypto';
import { mkdir, open, unlink, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

/** A note for the reader of the spool: either that so many more bytes are ready, or that a part has ended. */
type Mark = { length: number } | { hasNext: boolean };

/**
 * An export on disk, which is read while it is written. So a slow download holds neither memory, nor a worker, nor
 * a connection to the database.
 */
export class Spool {
  readonly #file: FileHandle;
  readonly #marks = new PassThrough({ objectMode: true }).on('error', () => undefined);
  readonly #begun = Promise.withResolvers<void>();
  #position = 0;
  /** `begun` resolves with the first bytes, and `filled` with the last. Both reject if the writing fails. */
  readonly begun: Promise<void>;
  readonly filled: Promise<void>;
  hasNextPart = true;
  isClosed = false;

  static async open(folder: string, fill: (spool: Spool) => Promise<void>): Promise<Spool> {
    await mkdir(folder, { recursive: true });
    const path = join(folder, `export-${randomUUID()}`);
    const file = await open(path, 'ax+', 0o600);
    // An unlinked file lasts only while it is open, so not even a crash leaves personal data behind.
    await unlink(path);
    return new Spool(file, fill);
  }

  private constructor(file: FileHandle, fill: (spool: Spool) => Promise<void>) {
    this.#file = file;
    this.filled = fill(this).then(() => void this.#marks.end({ hasNext: false } satisfies Mark));
    this.begun = Promise.race([this.#begun.promise, this.filled]);
    for (const step of [this.begun, this.filled]) step.catch((error: Error) => this.#marks.destroy(error));
  }

  /** Fails once the spool is closed, which stops the writer. */
  async add(bytes: Uint8Array, isPartOver = false): Promise<void> {
    await this.#file.appendFile(bytes);
    this.#marks.write({ length: bytes.length } satisfies Mark);
    if (isPartOver) this.#marks.write({ hasNext: true } satisfies Mark);
    this.#begun.resolve();
  }

  async *nextPart(): AsyncGenerator<Buffer> {
    for await (const mark of this.#marks.iterator({ destroyOnReturn: false }) as AsyncIterable<Mark>) {
      if ('hasNext' in mark) {
        this.hasNextPart = mark.hasNext;
        return;
      }
      const { buffer } = await this.#file.read(Buffer.alloc(mark.length), { position: this.#position });
      this.#position += mark.length;
      yield buffer;
    }
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.#marks.destroy();
    return this.#file.close();
  }
}
