import type { SignedUpload } from '@trace/domain/photos/key';
import { isRefusalCode, Refusal, type Details } from '@trace/domain/refusals';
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

  /** A file. There is no time limit, since the server may take minutes to write a large one. */
  async download(path: string): Promise<Uint8Array> {
    const headers = await this.#headers();
    let code: string | undefined;
    try {
      const response = await (this.#address.fetch ?? fetch)(this.#address.url + path, { headers });
      if (response.ok) return new Uint8Array(await response.arrayBuffer());
      ({ code } = (await response.json()) as { code?: string });
    } catch (cause) {
      throw new Unreachable('The server cannot be reached.', { cause });
    }
    throw new Refusal(code && isRefusalCode(code) ? code : 'server_error');
  }

  /** Sends bytes to a signed address, which may be another host's and so gets no token. Returns the status. */
  async putSigned({ url, headers }: SignedUpload, bytes: Uint8Array): Promise<number> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), UPLOAD_TIMEOUT_MS);
    try {
      const body = bytes as Uint8Array<ArrayBuffer>;
      return (
        await (this.#address.fetch ?? fetch)(url, { method: 'PUT', headers, body, signal: abort.signal })
      ).status;
    } catch (cause) {
      throw new Unreachable('The photo store cannot be reached.', { cause });
    } finally {
      clearTimeout(timer);
    }
  }

  getFile(path: string): Promise<Uint8Array> {
    return this.send(
      'GET',
      path,
      undefined,
      async (response) => new Uint8Array(await response.arrayBuffer()),
    );
  }

  async send<Result>(
    method: string,
    path: string,
    body?: object,
    read = (response: Response): Promise<unknown> => response.json(),
  ): Promise<Result> {
    const json = body && JSON.stringify(body);
    const zipped = json && json.length > ZIP_FROM ? gzipSync(strToU8(json), { level: 3 }) : undefined;
    const headers = {
      ...(await this.#headers()),
      ...(body && { 'content-type': 'application/json' }),
      ...(zipped && { 'content-encoding': 'gzip' }),
    };
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    let isOk: boolean;
    let answer: { code?: string; details?: Details };
    try {
      const response = await (this.#address.fetch ?? fetch)(this.#address.url + path, {
        method,
        headers,
        body: (zipped as Uint8Array<ArrayBuffer> | undefined) ?? json,
        signal: abort.signal,
      });
      isOk = response.ok;
      answer = (await (isOk ? read(response) : response.json())) as typeof answer;
    } catch (cause) {
      throw new Unreachable('The server cannot be reached.', { cause });
    } finally {
      clearTimeout(timer);
    }
    if (isOk) return answer as Result;
    throw answer.code && isRefusalCode(answer.code)
      ? new Refusal(answer.code, answer.details)
      : new Unreachable('The answer did not come from the server.');
  }
}
