import type { TokenSource } from '@fob/device';
import { SyncFailure } from '@fob/protocol';
import { secureStorage } from '../../platform/secure-storage';
import { refreshTokens, revoke, type Tokens } from './sign-in-calls';

const REFRESH_TOKEN = 'refresh-token';

/**
 * The signed-in account's tokens. The access token lives in memory and is renewed when the server
 * refuses it, so the phone's clock plays no part.
 */
export class TokenKeeper {
  private access: string | undefined;
  private refreshing: Promise<string> | undefined;
  /** Counts sign-ins and sign-outs, so that a late reply cannot revive an ended session. */
  private epoch = 0;

  at(server: string): TokenSource {
    return {
      accessToken: async () => this.access ?? this.refresh(server),
      refresh: () => this.refresh(server),
    };
  }

  /** Takes the tokens of a sign-in. */
  begin(tokens: Tokens): Promise<void> {
    this.epoch += 1;
    return this.keep(tokens);
  }

  /** Forgets the tokens at once, and tells their server without waiting for it. */
  async end(server: string | undefined): Promise<void> {
    this.epoch += 1;
    this.access = undefined;
    const refreshToken = await secureStorage.get(REFRESH_TOKEN);
    await secureStorage.remove(REFRESH_TOKEN);
    if (server && refreshToken) void revoke(server, refreshToken);
  }

  private async keep({ accessToken, refreshToken }: Tokens): Promise<void> {
    await secureStorage.set(REFRESH_TOKEN, refreshToken);
    this.access = accessToken;
  }

  /** Callers share one request: of two at once, the server would honour only one's successor. */
  private refresh(server: string): Promise<string> {
    this.refreshing ??= this.renew(server).finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  /** After a lost reply the stored token is sent again: it is good until its successor is used. */
  private async renew(server: string): Promise<string> {
    const { epoch } = this;
    this.access = undefined;
    const refreshToken = await secureStorage.get(REFRESH_TOKEN);
    if (!refreshToken) throw new SyncFailure('signedOut');
    const tokens = await refreshTokens(server, refreshToken);
    if (epoch !== this.epoch) throw new SyncFailure('offline');
    await this.keep(tokens);
    return tokens.accessToken;
  }
}
