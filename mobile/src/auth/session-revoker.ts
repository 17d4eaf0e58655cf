import { createApiClient, isSessionErrorCode, type RequestError } from '@/api/client';
import { getRetryDelayMs } from '@/api/retries';
import type { DeviceServices } from '@/platform/services';

/** Holds the tokens, separated by spaces, of sessions that the server may still accept. */
const TOKENS_SECRET_KEY = 'waypact.signed-out-tokens';

/** Ends signed-out sessions on the server. It outlives the account, whose outbox is erased at sign-out. */
export class SessionRevoker {
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: DeviceServices) {
    services.lifecycle.subscribe(({ hasNetwork }) => hasNetwork && void this.revokeTokens());
    void this.revokeTokens();
  }

  /** Resolves once `token` is stored. */
  async enqueueToken(token: string): Promise<void> {
    await this.updateTokens((tokens) => [...tokens, token]);
    void this.revokeTokens();
  }

  private async revokeTokens(retryCount = 0): Promise<void> {
    try {
      for (const token of await this.readTokens()) {
        await createApiClient(this.services.serverOrigin, token)
          .post('/auth/logout')
          .catch((error: RequestError) => {
            if (!isSessionErrorCode(error.code)) throw error;
          });
        await this.updateTokens((tokens) => tokens.filter((candidate) => candidate !== token));
      }
    } catch (error) {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => void this.revokeTokens(retryCount + 1), getRetryDelayMs(error, retryCount));
    }
  }

  private async readTokens(): Promise<string[]> {
    return (await this.services.secrets.getSecret(TOKENS_SECRET_KEY))?.split(' ') ?? [];
  }

  private updateTokens(computeTokens: (tokens: string[]) => string[]): Promise<void> {
    const { secrets, storage } = this.services;
    return storage.runExclusive(TOKENS_SECRET_KEY, async () =>
      secrets.setSecret(TOKENS_SECRET_KEY, computeTokens(await this.readTokens()).join(' ') || null),
    );
  }
}
