import { isRefusalCode, Refusal, type Details } from '@trace/domain/engine/refusals';
import type { SignedUpload } from '@trace/domain/values/photo-key';
import { sum } from '@trace/domain/values/quantity';
import { gzipSync, strFromU8, strToU8 } from 'fflate';

/** The server did not answer, or something other than the server did. It is never a refusal. */
export class Unreachable extends Error {}

/** How long nothing may come before a request is given up. The slowest of the server's answers takes a third of it. */
const SILENCE_MS = 40_000;
/** No progress shows while a body goes up, so that gets as long as it takes at 16 kbit/s. */
const SLOWEST_BYTES_PER_MS = 2;

/** A day's purchases shrink to a sixth, and an uplink is the slowest part of a weak signal. */
const ZIP_FROM = 4096;

export interface ServerAddress {
  url: string;
  token?: () => string | undefined | Promise<string | undefined>;
  /** For the papers that the server writes. */
  language?: () => string;
  fetch?: typeof fetch;
}

interface Reply {
  status: number;
  bytes: Uint8Array;
}

/** JSON as it travels. */
export interface RequestBody {
  bytes: Uint8Array;
  headers: Record<string, string>;
}

export function pack(body: object): RequestBody {
  const json = strToU8(JSON.stringify(body));
  const headers = { 'content-type': 'application/json' };
  return json.length > ZIP_FROM
    ? { bytes: gzipSync(json, { level: 3 }), headers: { ...headers, 'content-encoding': 'gzip' } }
    : { bytes: json, headers };
}

function parse({ bytes }: Reply): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new Unreachable('The answer did not come from the server.', { cause });
  }
}

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(sum(chunks, ({ length }) => length));
  chunks.reduce((offset, chunk) => (whole.set(chunk, offset), offset + chunk.length), 0);
  return whole;
}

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

  send<Result>(method: string, path: string, body?: object): Promise<Result> {
    return this.sendPacked(method, path, body && pack(body));
  }

  async sendPacked<Result>(method: string, path: string, body?: RequestBody): Promise<Result> {
    return parse(await this.#ask(method, path, body, SILENCE_MS)) as Result;
  }

  /** A file. There is no time limit, since the server may take minutes to begin a large one. */
  async download(path: string): Promise<Uint8Array> {
    return (await this.#ask('GET', path)).bytes;
  }

  /** A large file, which the server may take minutes to check. */
  async upload(path: string, bytes: Uint8Array): Promise<void> {
    await this.#ask('POST', path, { bytes, headers: { 'content-type': 'application/octet-stream' } });
  }

  /** Sends bytes to a signed address, which may be another host's and so gets no token. Returns the status. */
  async putSigned({ url, headers }: SignedUpload, bytes: Uint8Array): Promise<number> {
    return (await this.#reach('PUT', url, { bytes, headers }, SILENCE_MS)).status;
  }

  async #ask(method: string, path: string, body?: RequestBody, silenceMs?: number): Promise<Reply> {
    const headers = { ...(await this.#headers()), ...body?.headers };
    const reply = await this.#reach(method, this.#address.url + path, { ...body, headers }, silenceMs);
    if (reply.status < 300) return reply;
    const { code, details } = (parse(reply) ?? {}) as Failure;
    throw code && isRefusalCode(code)
      ? new Refusal(code, details)
      : new Unreachable('The answer did not come from the server.');
  }

  /** Only silence ends a request, so one that is slow but steady always gets through. */
  async #reach(
    method: string,
    url: string,
    { bytes, headers }: Partial<RequestBody>,
    silenceMs?: number,
  ): Promise<Reply> {
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function waitFor(sendingMs: number): void {
      clearTimeout(timer);
      if (silenceMs) timer = setTimeout(() => abort.abort(), silenceMs + sendingMs);
    }
    try {
      waitFor((bytes?.length ?? 0) / SLOWEST_BYTES_PER_MS);
      const body = bytes as Uint8Array<ArrayBuffer> | undefined;
      const response = await (this.#address.fetch ?? fetch)(url, {
        method,
        headers,
        body,
        signal: abort.signal,
      });
      const chunks: Uint8Array[] = [];
      const reader = response.body?.getReader();
      for (let read = await reader?.read(); read && !read.done; read = await reader?.read()) {
        chunks.push(read.value);
        waitFor(0);
      }
      return { status: response.status, bytes: joined(chunks) };
    } catch (cause) {
      throw new Unreachable('The server cannot be reached.', { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
