import { randomUUID } from 'node:crypto';

export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

type ExtraHeaders = Record<string, string>;

export const PASSWORD = 'correct horse';

export function clientOf(url: string, token?: string) {
  /** A string `body` is sent as it is. */
  async function send(method: string, path: string, body?: unknown, headers?: ExtraHeaders) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    const answer = isJson && text ? JSON.parse(text) : text;
    return { status: response.status, body: answer, headers: response.headers } as Answer;
  }

  /** For requests that must succeed. Answers the body. */
  const must = (method: string) => async (path: string, body?: unknown, headers?: ExtraHeaders) => {
    const answer = await send(method, path, body, headers);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
  };

  return {
    url,
    token,
    send,
    get: must('GET'),
    post: must('POST'),
    put: must('PUT'),
    patch: must('PATCH'),
    delete: must('DELETE'),
  };
}

export type Client = ReturnType<typeof clientOf>;

export const newEmail = () => `${randomUUID()}@example.com`;

export async function signUp(url: string, displayName = 'Coach', email = newEmail()) {
  const input = { email, password: PASSWORD, displayName };
  const { token, user } = await clientOf(url).post('/auth/signup', input);
  return { ...clientOf(url, token), id: user.id as string, email };
}
