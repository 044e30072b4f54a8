import { randomInt, randomUUID } from 'node:crypto';

import { InMemoryAccount } from './InMemoryAccount';

const ACCOUNT_ROUTE_PATTERN = / \/(account|recordings|sync)\b/;
const REVOCATION_TOKEN_PREFIX = 'revoke-';

const RECITERS = [1, 2].map((id) => ({ id, name: `Reciter ${id}` }));

/** The server's sign-in, sync, recording and account routes, behind a `fetch` function. */
export class InMemoryServer {
  readonly url = 'http://localhost';
  private readonly codesByEmail = new Map<string, string>();
  private readonly accountsByEmail = new Map<string, InMemoryAccount>();
  private readonly sessionsByToken = new Map<string, { email: string; account: InMemoryAccount }>();

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const route = `${request.method} ${new URL(request.url).pathname}`;
    if (route === 'POST /auth/code') return this.sendCode(await request.json());
    if (route === 'POST /auth/verify') return this.verifyCode(await request.json());
    if (route === 'DELETE /auth/session') return this.revokeSession(request);
    if (route === 'GET /reciters') return Response.json({ reciters: RECITERS });
    if (ACCOUNT_ROUTE_PATTERN.test(route)) return this.handleAccountRequest(route, request);
    return createErrorResponse(404, 'not_found');
  };

  get sessionCount() {
    return this.sessionsByToken.size;
  }

  async readLastCode(email: string) {
    return this.codesByEmail.get(email)!;
  }

  getAccount(email: string) {
    const account = this.accountsByEmail.get(email) ?? new InMemoryAccount();
    this.accountsByEmail.set(email, account);
    return account;
  }

  revokeTokens() {
    this.sessionsByToken.clear();
  }

  private sendCode({ email }: { email: string }) {
    this.codesByEmail.set(email, String(randomInt(1_000_000)).padStart(6, '0'));
    return createEmptyResponse();
  }

  private verifyCode({ email, code }: { email: string; code: string }) {
    if (!this.codesByEmail.has(email)) return createErrorResponse(400, 'code_expired');
    if (this.codesByEmail.get(email) !== code) return createErrorResponse(400, 'code_incorrect');
    this.codesByEmail.delete(email);

    const token = randomUUID();
    const account = this.getAccount(email);
    this.sessionsByToken.set(token, { email, account });
    const revocationToken = REVOCATION_TOKEN_PREFIX + token;
    return Response.json({ token, revocationToken, user: { id: account.id, email, createdAt: 0 } });
  }

  private revokeSession(request: Request) {
    this.sessionsByToken.delete(getBearerToken(request).replace(REVOCATION_TOKEN_PREFIX, ''));
    return createEmptyResponse();
  }

  private async handleAccountRequest(route: string, request: Request) {
    const session = this.sessionsByToken.get(getBearerToken(request));
    if (!session) return createErrorResponse(401, 'invalid_token');
    const { email, account } = session;
    const isDeleted = this.accountsByEmail.get(email) !== account;
    if (isDeleted) return createErrorResponse(401, 'account_deleted');

    switch (route) {
      case 'POST /sync':
        return Response.json(account.exchangeChanges(await request.json()));
      case 'DELETE /account':
        this.accountsByEmail.delete(email);
        return createEmptyResponse();
      default:
        return handleRecordingRequest(account, request);
    }
  }
}

async function handleRecordingRequest(account: InMemoryAccount, request: Request) {
  const { files } = account;
  const id = request.url.split('/recordings/')[1] ?? '';
  if (request.method === 'PUT') {
    files.set(id, new Uint8Array(await request.arrayBuffer()));
    return Response.json({ remoteKey: `${account.id}/${id}` });
  }
  if (!files.has(id)) return createErrorResponse(404, 'not_found');
  if (request.method === 'GET') return new Response(files.get(id));
  if (account.isBackupSynced(id)) return createErrorResponse(409, 'recording_in_use');
  files.delete(id);
  return createEmptyResponse();
}

function getBearerToken(request: Request) {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

export function createErrorResponse(status: number, code: string, headers?: HeadersInit) {
  return Response.json({ code, message: code }, { status, headers });
}

function createEmptyResponse() {
  return new Response(null, { status: 204 });
}
