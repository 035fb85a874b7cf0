import { randomUUID } from 'node:crypto';

// A test reads whichever fields it checks, and fails if they are not there.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Json = any;

export interface Reply {
  status: number;
  headers: Headers;
  body: Json;
}

export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Never throws for a status. */
  async call(method: string, path: string, body?: unknown): Promise<Reply> {
    const headers = new Headers(this.token ? { authorization: `Bearer ${this.token}` } : {});
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(this.url + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    const isJson = text !== '' && /[/+]json\b/.test(response.headers.get('content-type') ?? '');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown): Promise<Json> {
    const reply = await this.call(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
  }

  /** Every item of a REST list. */
  async list(path: string): Promise<Json[]> {
    const items: Json[] = [];
    for (let page = { cursor: '', more: true, items }; page.more; items.push(...page.items)) {
      page = await this.ok('GET', `${path}${path.includes('?') ? '&' : '?'}cursor=${page.cursor}`);
    }
    return items;
  }

  /** Runs a command as the back office does. For admins. */
  async act(kind: string, payload: object): Promise<void> {
    await this.ok('POST', '/api/commands', { commands: [{ id: randomUUID(), kind, payload }] });
  }

  save(table: string, id: string, fields: object): Promise<void> {
    return this.act('record.save', { table, id, fields });
  }
}
