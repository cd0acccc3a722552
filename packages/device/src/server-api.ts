import { isRefusalCode, Refusal, type Details } from '@trace/domain/refusals';

/** The server did not answer, or something other than the server did. It is never a refusal. */
export class Unreachable extends Error {}

/** Long enough for a full page over a weak mobile link. */
const TIMEOUT_MS = 120_000;

export interface ServerAddress {
  url: string;
  token?: () => string | undefined | Promise<string | undefined>;
  fetch?: typeof fetch;
}

/** Calls the server. It throws the server's `Refusal`, or `Unreachable`. */
export class ServerApi {
  readonly #address: ServerAddress;

  constructor(address: ServerAddress) {
    this.#address = address;
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.send('POST', path, body);
  }

  async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const token = await this.#address.token?.();
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    let isOk: boolean;
    let answer: { code?: string; details?: Details };
    try {
      const response = await (this.#address.fetch ?? fetch)(this.#address.url + path, {
        method,
        headers,
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      isOk = response.ok;
      answer = (await response.json()) as typeof answer;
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
