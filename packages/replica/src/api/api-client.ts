import { MINUTE_MS } from '@books/ledger';
import type { Session } from '@books/ledger';
import { ApiError } from './transport.ts';
import type { ApiRequest, Transport } from './transport.ts';

const RENEWAL_MARGIN_MS = 10 * MINUTE_MS;

export interface ApiClientOptions {
  transport: Transport;
  session: Session;
  /** Must persist a renewed session before it resolves: first use revokes the previous one. */
  saveSession: (session: Session) => Promise<void>;
  getTime: () => number;
}

/** Makes one user's signed-in requests, and renews the session shortly before it expires. */
export class ApiClient {
  /** Server time minus device time, as the last pull measured it. */
  clockOffset = 0;
  private readonly options: ApiClientOptions;
  private session: Session;
  private renewal: Promise<void> | undefined;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.session = options.session;
  }

  /** Rejects with an ApiError, whose status is 401 only if the user must sign in again. */
  async sendRequest<Response>(request: ApiRequest): Promise<Response> {
    const serverTime = this.options.getTime() + this.clockOffset;
    if (serverTime > this.session.expiresAt - RENEWAL_MARGIN_MS) await this.renewSession();

    const usedSession = this.session;
    try {
      return await this.sendWithSession(request);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
      if (this.session === usedSession) await this.renewSession();
      return this.sendWithSession(request);
    }
  }

  private sendWithSession<Response>(request: ApiRequest): Promise<Response> {
    return this.options.transport({
      ...request,
      token: this.session.sessionToken,
    }) as Promise<Response>;
  }

  /** Concurrent callers share one refresh request. */
  private renewSession(): Promise<void> {
    return (this.renewal ??= this.fetchSession().finally(() => (this.renewal = undefined)));
  }

  private async fetchSession(): Promise<void> {
    const body = { refreshToken: this.session.refreshToken };
    const session = (await this.options.transport({ path: '/auth/refresh', body })) as Session;
    await this.options.saveSession(session);
    this.session = session;
  }
}
