import { Unreachable } from './server-api.ts';

/** A request of about this length gets through between the cuts of a weak link, and wastes little on round trips. */
const AIM_MS = 4000;
const LEAST_BYTES = 2000;
/** Four seconds at 50 kbit/s. A fast link has shown itself after one request. */
const FIRST_BYTES = 24_000;
const MOST_BYTES = 8_000_000;
const RECOVERY = 1.2;

/** How many bytes one request should carry in one direction, going by what has got through. */
export class Pace {
  #bytes = FIRST_BYTES;
  /** After a cut, sizes come back slowly, or a link that is fast but often cut would lose every other request. */
  #ceiling = MOST_BYTES;

  get bytes(): number {
    return this.#bytes;
  }

  /** Times a request of this size. */
  async time<Result>(
    bytes: number,
    request: () => Promise<Result>,
    isFull: (result: Result) => boolean = () => true,
  ): Promise<Result> {
    const start = performance.now();
    try {
      const result = await request();
      if (isFull(result)) this.#passed(bytes, performance.now() - start);
      return result;
    } catch (error) {
      if (error instanceof Unreachable) this.#failed();
      throw error;
    }
  }

  /** A small request is mostly round trip, so it can show that a link is fast, but not that it is slow. */
  #passed(bytes: number, tookMs: number): void {
    this.#ceiling = Math.min(this.#ceiling * RECOVERY, MOST_BYTES);
    const fitting = (bytes * AIM_MS) / Math.max(tookMs, 1);
    if (fitting > this.#bytes || tookMs > AIM_MS) this.#set(fitting);
  }

  /** After a cut, a link that was fast a minute ago is tried as a new one. */
  #failed(): void {
    if (this.#bytes > FIRST_BYTES) this.#ceiling = Math.max(this.#bytes / 4, FIRST_BYTES);
    this.#set(Math.min(this.#bytes / 2, FIRST_BYTES));
  }

  #set(bytes: number): void {
    this.#bytes = Math.round(Math.min(Math.max(bytes, LEAST_BYTES), this.#ceiling));
  }
}
