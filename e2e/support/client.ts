import { randomUUID } from 'node:crypto';

export const newId = () => randomUUID();

export const change = (type: string, data: object, more: object = {}) => ({
  id: newId(),
  type,
  updated_at: new Date().toISOString(),
  data,
  ...more,
});

/** A program that uses the HTTP API with one credential, from one device. */
export class Client {
  url: string;
  token: string;
  orgId: string;
  deviceId = newId();

  constructor(url: string, token = '', orgId = '') {
    this.url = url;
    this.token = token;
    this.orgId = orgId;
  }

  async request(method: string, path: string, body?: unknown): Promise<{ status: number; body: any }> {
    const headers = {
      authorization: `Bearer ${this.token}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? await response.json() : await response.text() };
  }

  async ok(method: string, path: string, body?: unknown) {
    const answer = await this.request(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get = (path: string) => this.ok('GET', path);
  list = async (records: string): Promise<any[]> => (await this.get(`/api/${records}?limit=1000`)).items;
  push = async (...changes: object[]): Promise<any[]> =>
    (await this.ok('POST', '/sync', { device_id: this.deviceId, changes })).results;

  /** The outcome of one command. */
  send = async (type: string, data: object, more?: object) => (await this.push(change(type, data, more)))[0];

  /** Like `send`, for a command that must apply. Gives back the data. */
  async apply<Data extends object>(type: string, data: Data): Promise<Data> {
    const outcome = await this.send(type, data);
    if (outcome.status !== 200) throw new Error(`${type}: ${JSON.stringify(outcome)}`);
    return data;
  }

  create = async (noun: string, fields: object): Promise<string> =>
    (await this.apply(`${noun}.create`, { id: newId(), ...fields })).id;

  async cursor(): Promise<string> {
    let page = await this.get('/sync');
    while (page.more) page = await this.get(`/sync?since=${page.cursor}`);
    return page.cursor;
  }

  /** Another program in the same organization, with these roles only. */
  async withRoles(roles: string[], facility_ids?: string[], section_ids?: string[]) {
    return new Client(
      this.url,
      (await this.ok('POST', '/api/tokens', { name: 'test', roles, facility_ids, section_ids })).token,
      this.orgId,
    );
  }

  anotherDevice = () => new Client(this.url, this.token, this.orgId);
}
