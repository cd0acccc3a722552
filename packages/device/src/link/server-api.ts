import { isRefusalCode, Refusal, type Details } from '@trace/domain/engine/refusals';
import type { SignedUpload } from '@trace/domain/values/photo-key';
import { gzipSync, strToU8 } from 'fflate';

/** The server did not answer, or something other than the server did. It is never a refusal. */
export class Unreachable extends Error {}

/** Long enough for a full page over a weak mobile link. */
const TIMEOUT_MS = 120_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** A day's purchases shrink to a sixth, and an uplink is the slowest part of a weak signal. */
const ZIP_FROM = 4096;

export interface ServerAddress {
  url: string;
  token?: () => string | undefined | Promise<string | undefined>;
  /** For the papers that the server writes. */
  language?: () => string;
  fetch?: typeof fetch;
}

type Reader<Result> = (response: Response) => Promise<Result>;
type Failure = { code?: string; details?: Details };

/** Calls the server. It throws the server's `Refusal`, or `Unreachable`. */
export class ServerApi {
  readonly #address: ServerAddress;

  constructor(address: ServerAddress) {
    this.#address = address;
  }

  async #headers(): Promise<Record<string, string>> {
    const [token, language] = [await this.#address.token?.(), this.#address.language?.()];
    return {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(language && { 'accept-language': language }),
    };
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.send('POST', path, body);
  }

  async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const json = body && JSON.stringify(body);
    const zipped = json && json.length > ZIP_FROM ? gzipSync(strToU8(json), { level: 3 }) : undefined;
    const headers = {
      ...(await this.#headers()),
      ...(body && { 'content-type': 'application/json' }),
      ...(zipped && { 'content-encoding': 'gzip' }),
    };
    const request = { method, headers, body: (zipped as Uint8Array<ArrayBuffer> | undefined) ?? json };
    return this.#ask(path, request, (response) => response.json() as Promise<Result>, TIMEOUT_MS);
  }

  /** A file. There is no time limit, since the server may take minutes to write a large one. */
  async download(path: string): Promise<Uint8Array> {
    const headers = await this.#headers();
    return this.#ask(path, { headers }, async (response) => new Uint8Array(await response.arrayBuffer()));
  }

  /** Sends bytes to a signed address, which may be another host's and so gets no token. Returns the status. */
  putSigned({ url, headers }: SignedUpload, bytes: Uint8Array): Promise<number> {
    const request = { method: 'PUT', headers, body: bytes as Uint8Array<ArrayBuffer> };
    return this.#reach(url, request, async ({ status }) => status, UPLOAD_TIMEOUT_MS);
  }

  async #ask<Result>(
    path: string,
    request: RequestInit,
    read: Reader<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    const answer = await this.#reach(
      this.#address.url + path,
      request,
      async (response) =>
        response.ok ? { result: await read(response) } : { failure: (await response.json()) as Failure },
      timeoutMs,
    );
    if ('result' in answer) return answer.result as Result;
    const { code, details } = answer.failure ?? {};
    throw code && isRefusalCode(code)
      ? new Refusal(code, details)
      : new Unreachable('The answer did not come from the server.');
  }

  /** The time limit covers reading the answer too. */
  async #reach<Result>(
    url: string,
    request: RequestInit,
    read: Reader<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    const abort = new AbortController();
    const timer = timeoutMs && setTimeout(() => abort.abort(), timeoutMs);
    try {
      return await read(await (this.#address.fetch ?? fetch)(url, { ...request, signal: abort.signal }));
    } catch (cause) {
      throw new Unreachable('The server cannot be reached.', { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
