import type { Device } from './device.ts';

/** After the first, second and every later failure in a row. */
const RETRY_DELAYS_MS = [30_000, 120_000, 600_000] as const;
/** How often other people's work is fetched while all is well. */
const POLL_MS = 60_000;
/** A link that was cut while it was carrying something is usually back within moments. */
const RESUME_MS = 1000;
/**
 * The link counts as gone after this many tries in a row that got nothing through. Each try carries half as
 * much as the last.
 */
const QUICK_TRIES = 4;
/** Lets a burst of scans leave in one request. */
const GATHER_MS = 300;

type Syncable = Pick<
  Device,
  'sync' | 'sendPhotos' | 'handIn' | 'lockIfSilent' | 'status' | 'onQueued' | 'network'
>;

/** Decides when a device syncs. */
export class AutoSync {
  readonly #device: Syncable;
  readonly #unsubscribe: () => void;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #failures = 0;
  #isStopped = false;
  #quickTries = 0;
  #progress = 0;

  constructor(device: Syncable) {
    this.#device = device;
    // While the server is failing, new work joins the next retry instead of hammering it.
    this.#unsubscribe = device.onQueued(() => this.#failures === 0 && this.#schedule(GATHER_MS));
  }

  /**
   * Syncs when the app starts, the connection returns or the timer fires. While auto-sync is off, only a
   * locked device does.
   */
  async wake(): Promise<void> {
    await this.#device.lockIfSilent();
    if (this.#device.status.isAutoSync || this.#device.status.lock) await this.now();
    else this.#schedule(POLL_MS);
  }

  /** Syncs at once, as when the user taps "Sync now". */
  async now(): Promise<void> {
    clearTimeout(this.#timer);
    const isDone = await this.#device.sync();
    const { lock, failure, pending } = this.#device.status;
    if (lock === 'revoked' && (await this.#device.handIn())) return;
    if (isDone) {
      this.#failures = 0;
      this.#schedule(pending > 0 ? GATHER_MS : POLL_MS);
      void this.#sendPhotos();
    } else if (failure === 'offline' && this.#isWorthResuming()) {
      this.#schedule(RESUME_MS);
    } else {
      this.#failures += 1;
      this.#schedule(RETRY_DELAYS_MS[Math.min(this.#failures, RETRY_DELAYS_MS.length) - 1] as number);
    }
  }

  async #sendPhotos(): Promise<void> {
    await this.#device.sendPhotos();
    if (this.#device.status.pendingPhotos > 0 && this.#isWorthResuming()) this.#schedule(RESUME_MS);
  }

  #isWorthResuming(): boolean {
    const { progress } = this.#device.network;
    if (progress > this.#progress) [this.#quickTries, this.#failures] = [0, 0];
    this.#progress = progress;
    return this.#quickTries++ < QUICK_TRIES;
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
