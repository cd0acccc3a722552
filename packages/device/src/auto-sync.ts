import type { Device } from './device.ts';

/** After the first, second and every later failure in a row. */
const RETRY_DELAYS_MS = [30_000, 120_000, 600_000] as const;
/** How often other people's work is fetched while all is well. */
const POLL_MS = 60_000;
/** Lets a burst of scans leave in one request. */
const GATHER_MS = 300;

type Syncable = Pick<Device, 'sync' | 'sendPhotos' | 'handIn' | 'lockIfSilent' | 'status' | 'onQueued'>;

/** Decides when a device syncs. */
export class AutoSync {
  readonly #device: Syncable;
  readonly #unsubscribe: () => void;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #failures = 0;
  #isStopped = false;

  constructor(device: Syncable) {
    this.#device = device;
    // While the server is failing, new work joins the next retry instead of hammering it.
    this.#unsubscribe = device.onQueued(() => this.#failures === 0 && this.#schedule(GATHER_MS));
  }

  /** For the start, a regained connection and the timer. While auto-sync is off, only a locked device syncs. */
  async wake(): Promise<void> {
    await this.#device.lockIfSilent();
    if (this.#device.status.isAutoSync || this.#device.status.lock) await this.now();
    else this.#schedule(POLL_MS);
  }

  /** For "Sync now". */
  async now(): Promise<void> {
    clearTimeout(this.#timer);
    this.#failures = (await this.#device.sync()) ? 0 : this.#failures + 1;
    if (this.#device.status.lock === 'revoked' && (await this.#device.handIn())) return;
    if (this.#failures === 0) void this.#device.sendPhotos();
    if (this.#failures > 0)
      this.#schedule(RETRY_DELAYS_MS[Math.min(this.#failures, RETRY_DELAYS_MS.length) - 1] as number);
    else this.#schedule(this.#device.status.pending > 0 ? GATHER_MS : POLL_MS);
  }

  stop(): void {
    this.#isStopped = true;
    clearTimeout(this.#timer);
    this.#unsubscribe();
  }

  #schedule(delay: number): void {
    clearTimeout(this.#timer);
    if (!this.#isStopped) this.#timer = setTimeout(() => void this.wake(), delay);
  }
}
