import type { ErrorReply } from '@wedding/contract/errors';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, else the text. */
  body: Body;
}

/** Calls the API as one person. `get`, `post` and the like throw on a refusal; `send` returns it. */
export class Client {
  constructor(
    private readonly url: string,
    readonly headers: Record<string, string> = {},
  ) {}

  get token(): string {
    return this.headers.authorization?.replace('Bearer ', '') ?? '';
  }

  with(headers: Record<string, string>): Client {
    return new Client(this.url, { ...this.headers, ...headers });
  }

  /** The same session, calling another server. */
  at(url: string): Client {
    return new Client(url, this.headers);
  }

  /** `body` is sent as JSON, or as multipart if it is a FormData. */
  async send<Body = ErrorReply>(method: string, path: string, body?: unknown): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...this.headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: (headers.get('content-type')?.includes('json') ? JSON.parse(text) : text) as Body };
  }

  get = this.succeeding('GET');
  post = this.succeeding('POST');
  put = this.succeeding('PUT');
  patch = this.succeeding('PATCH');
  delete = this.succeeding('DELETE');

  private succeeding(method: string) {
    return async <Body = unknown>(path: string, body?: unknown): Promise<Body> => {
      const reply = await this.send<Body>(method, path, body);
      if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
  }
}
