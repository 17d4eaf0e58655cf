import { randomBytes, randomUUID } from 'node:crypto';

import type { Profile, SignInResponse } from '@waypact/core';

import type { LocalMailServer } from '../server/mail-server';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a `Buffer` for any other content. */
  body: Body;
}

export class ApiClient {
  constructor(
    readonly origin: string,
    readonly token?: string,
    private readonly clientAddress = `127.${randomBytes(3).join('.')}`,
  ) {}

  /** `path` is relative to `/api`. */
  async sendRequest<Body>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.origin}/api${path}`, {
      method,
      headers: {
        'x-forwarded-for': this.clientAddress,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    const content = headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status, headers, body: content as Body };
  }

  /** Returns the response body. Throws unless the status is 2xx. */
  async requestBody<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.sendRequest<Body>(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
    return response.body;
  }
}

export type TestUser = ApiClient & Profile & { email: string };

interface SignInTarget {
  origin: string;
  mailServer: LocalMailServer;
}

/** Signs in through the API with the mailed code. */
export async function openTestSession({ origin, mailServer }: SignInTarget, email: string): Promise<SignInResponse> {
  const anonymousClient = new ApiClient(origin);
  await anonymousClient.requestBody('POST', '/auth/code', { email });
  return anonymousClient.requestBody('POST', '/auth/verify', { email, code: mailServer.getLastCode(email) });
}

/** Repeating an `email` opens another session of the same account. */
export async function createTestUser(
  server: SignInTarget,
  displayName = 'Test user',
  email = `${randomUUID()}@waypact.test`,
): Promise<TestUser> {
  const client = new ApiClient(server.origin, (await openTestSession(server, email)).token);
  return Object.assign(client, await client.requestBody<Profile>('PATCH', '/account', { displayName }), { email });
}

/** The first three users are Ana, Ben and Cleo. */
export function createTestUsers(server: SignInTarget, userCount: number): Promise<TestUser[]> {
  return Promise.all(
    Array.from({ length: userCount }, (_, index) => createTestUser(server, ['Ana', 'Ben', 'Cleo'][index])),
  );
}
