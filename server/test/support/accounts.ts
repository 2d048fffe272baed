import type { FastifyInstance, InjectOptions } from 'fastify';

export const EMAIL = 'fan@example.com';
export const PASSWORD = 'correct horse battery';

/** Sends requests with the session's bearer token. */
export function createClient(app: FastifyInstance, session: { token: string; user: { userId: string } }) {
  const headers = { authorization: `Bearer ${session.token}` };
  const send = (options: InjectOptions) => app.inject({ ...options, headers });
  return {
    userId: session.user.userId,
    token: session.token,
    headers,
    send,
    get: (url: string) => send({ url }),
    put: (url: string, body: object) => send({ method: 'PUT', url, body }),
    post: (url: string, body?: object) => send({ method: 'POST', url, body }),
    delete: (url: string, query: Record<string, string> = {}) => send({ method: 'DELETE', url, query }),
    listItems: async (url: string) => (await send({ url })).json().items,
  };
}

export type Client = ReturnType<typeof createClient>;

export function postSignUp(app: FastifyInstance, email = EMAIL, password = PASSWORD) {
  return app.inject({ method: 'POST', url: '/auth/signup', body: { email, password } });
}

export function postLogin(app: FastifyInstance, email = EMAIL, password = PASSWORD, remoteAddress?: string) {
  return app.inject({ method: 'POST', url: '/auth/login', body: { email, password }, remoteAddress });
}

export async function signUpClient(app: FastifyInstance, email = EMAIL) {
  return createClient(app, (await postSignUp(app, email)).json());
}

export async function logInClient(app: FastifyInstance, email = EMAIL) {
  return createClient(app, (await postLogin(app, email)).json());
}

/** Runs `count` requests concurrently and counts their responses by status code. */
export async function countStatuses(count: number, send: (index: number) => Promise<{ statusCode: number }>) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  const counts: Record<number, number> = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}
