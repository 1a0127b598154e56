/* eslint-disable @typescript-eslint/no-explicit-any -- tests assert on replies of any shape */

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and a Buffer otherwise. */
  body: any;
}

type Send = (path: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;
type Verbs<Call> = Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call>;

/** Calls paths under `/api`. `ok.post(...)` gives the body alone, and throws unless it succeeded. */
export interface Client extends Verbs<Send> {
  ok: Verbs<(...args: Parameters<Send>) => Promise<any>>;
}

function verbs<Call>(make: (method: string) => Call): Verbs<Call> {
  return {
    get: make('GET'),
    post: make('POST'),
    put: make('PUT'),
    patch: make('PATCH'),
    delete: make('DELETE'),
  };
}

/** A body of bytes is sent as it is, and any other as JSON. `keyed` sends keys as the app does. */
export function createClient(origin: string, token?: string, { keyed = false } = {}): Client {
  const sender =
    (method: string): Send =>
    async (path, body, headers) => {
      const json = body !== undefined && !(body instanceof Uint8Array);
      const response = await fetch(`${origin}/api${path}`, {
        method,
        body: json ? JSON.stringify(body) : (body as BodyInit | undefined),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(json && { 'Content-Type': 'application/json' }),
          ...(keyed && { 'Idempotency-Key': crypto.randomUUID() }),
          ...headers,
        },
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const isJson = bytes.length > 0 && response.headers.get('Content-Type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? (JSON.parse(bytes.toString()) as unknown) : bytes,
      };
    };
  return {
    ...verbs(sender),
    ok: verbs((method) => async (...args: Parameters<Send>): Promise<unknown> => {
      const { status, body } = (await sender(method)(...args)) as { status: number; body: unknown };
      if (status >= 300) throw new Error(`${method} ${args[0]}: ${status} ${JSON.stringify(body)}`);
      return body;
    }),
  };
}
