import { DeviceOpenError, type SyncEvent } from '@fob/device';
import { SyncFailure } from '@fob/protocol';
import { scheduleBackgroundSync } from '../../platform/background-sync';
import { eraseDatabase } from '../../platform/database';
import { DatabaseInUse } from '../../platform/database-file';
import { deletePdfs } from '../../platform/pdf';
import { leaveForServer, resumeSignIn, signIn } from '../../platform/sign-in';
import type { SignInRequest, SignInResult } from '../../platform/sign-in-result';
import { monitoring, recordSyncEvent } from '../monitoring';
import {
  type Account,
  forgetAccount,
  loadAccount,
  type OfficeAccount,
  saveAccount,
} from './account';
import { exchangeCode, findIssuer, revoke, type Tokens } from './sign-in-calls';
import type { SessionState, SignInProblem } from './state';
import { TokenKeeper } from './token-keeper';
import { lineToServer, type OfficeLine, openWorkplace, type Workplace } from './workplace';

interface Grant {
  account: OfficeAccount;
  tokens: Tokens;
}

const sampleLine = async (): Promise<OfficeLine> =>
  (await import('./sample-office')).openSampleOffice();

const isSame = (one: OfficeAccount, other: OfficeAccount): boolean =>
  one.userId === other.userId && one.server === other.server;

/** Whose phone this is, and whether he may use it. Screens draw its `state` and call its steps. */
export class Session {
  private current: SessionState = { phase: 'starting' };
  private readonly listeners = new Set<() => void>();
  private readonly tokens = new TokenKeeper();
  private held: { account: Account; workplace: Workplace } | undefined;
  private newcomer: Grant | undefined;
  private started: Promise<void> | undefined;

  state = (): SessionState => this.current;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored account's data, with no need of a network. Never rejects. */
  start(): Promise<void> {
    this.started ??= this.guard(async () => {
      const [result] = await Promise.all([resumeSignIn(), this.reopen()]);
      if (result) await this.take(result);
      else this.show();
    });
    return this.started;
  }

  restart(): Promise<void> {
    this.started = undefined;
    return this.start();
  }

  async signIn(request: SignInRequest): Promise<void> {
    this.show();
    if (leaveForServer(request.server)) return;
    // Asked first, or an unreachable server would be the browser's own error page.
    const server = await findIssuer(request.server);
    if (!server) return this.show('unreachable');
    if (leaveForServer(server)) return;
    const result = await signIn({ ...request, server });
    await this.guard(() => this.take(result));
  }

  trySample(): Promise<void> {
    return this.guard(async () => {
      const line = await sampleLine();
      const account: Account = { kind: 'sample', userId: line.userId };
      await this.hold(account, line);
      await saveAccount(account);
      this.show();
    });
  }

  /** Gives the phone to the newcomer and destroys its owner's unsent work, or turns him away. */
  answerHandover(accepted: boolean): Promise<void> {
    const { newcomer } = this;
    this.newcomer = undefined;
    return this.guard(async () => {
      if (newcomer && accepted) return this.replaceOwner(newcomer);
      if (newcomer) void revoke(newcomer.account.server, newcomer.tokens.refreshToken);
      this.show();
    });
  }

  /** Erases everything on the phone, unsent work included: the caller has asked the user. */
  signOut(): Promise<void> {
    return this.guard(async () => {
      await this.clear();
      this.show();
    });
  }

  async syncInBackground(): Promise<void> {
    await this.start();
    if (this.current.phase === 'open') await this.current.device.sync.now();
  }

  /** Stops syncing and lets go of the database. */
  async close(): Promise<void> {
    const { held } = this;
    this.held = undefined;
    await held?.workplace.close();
  }

  private async reopen(): Promise<void> {
    await this.close();
    const account = await loadAccount();
    if (!account) return;
    const line =
      account.kind === 'sample' ? await sampleLine() : lineToServer(account, this.tokens);
    // iOS keeps the secure store when the app is removed, so an account may outlive its data.
    if ((await this.hold(account, line)).isNew) await this.clear();
  }

  private async take(result: SignInResult): Promise<void> {
    if (result.status === 'cancelled') return this.show();
    if (result.status !== 'authorized') return this.show(result.status);
    try {
      const { tokens, identity } = await exchangeCode(result);
      await this.admit({ tokens, account: { kind: 'office', server: result.server, ...identity } });
    } catch (error) {
      if (!(error instanceof SyncFailure)) throw error;
      this.show(error.kind === 'inactive' ? 'inactive' : 'unreachable');
    }
  }

  private async admit(grant: Grant): Promise<void> {
    const owner = this.held?.account;
    if (!owner || (owner.kind === 'office' && isSame(owner, grant.account)))
      return this.enter(grant);
    const unsent = this.unsent();
    if (owner.kind === 'sample' || unsent === 0) return this.replaceOwner(grant);
    this.newcomer = grant;
    this.set({ phase: 'handover', account: owner, newcomer: grant.account, unsent });
  }

  private async replaceOwner(grant: Grant): Promise<void> {
    await this.clear();
    await this.enter(grant);
  }

  private async enter({ account, tokens }: Grant): Promise<void> {
    const workplace =
      this.held?.workplace ?? (await this.hold(account, lineToServer(account, this.tokens)));
    await this.tokens.begin(tokens);
    await workplace.device.signedIn();
    await saveAccount(account);
    this.held = { account, workplace };
    this.show();
  }

  private async hold(account: Account, line: OfficeLine): Promise<Workplace> {
    const workplace = await openWorkplace(line, this.onSyncEvent);
    this.held = { account, workplace };
    monitoring.setUser(account.userId);
    let expired = workplace.device.sync.status().sessionExpired;
    workplace.device.sync.subscribe(({ sessionExpired }) => {
      if (sessionExpired && !expired) this.show();
      expired = sessionExpired;
    });
    return workplace;
  }

  /** The data goes before the account, so that no crash leaves data with no owner. */
  private async clear(): Promise<void> {
    this.set({ phase: 'starting' });
    await this.close();
    const account = await loadAccount().catch(() => null);
    await eraseDatabase('phone');
    await eraseDatabase('sample-office');
    deletePdfs();
    await forgetAccount();
    await this.tokens.end(account?.kind === 'office' ? account.server : undefined);
    monitoring.setUser(undefined);
  }

  private readonly onSyncEvent = (event: SyncEvent): void => {
    recordSyncEvent(event);
    const problem = event.type === 'failure' ? event.problem : null;
    if (this.held?.account.kind !== 'office') return;
    if (problem !== 'signedOut' && problem !== 'inactive') return;
    this.held.account = { ...this.held.account, lock: problem };
    saveAccount(this.held.account).catch((error: unknown) => monitoring.report(error, 'lock'));
    this.show();
  };

  private unsent(): number {
    return this.held?.workplace.device.sync.status().pending ?? 0;
  }

  /** Shows what is now so, and lets the phone sync exactly when it is open. */
  private show(problem?: SignInProblem): void {
    if (!this.held) return this.set({ phase: 'signedOut', problem });
    const { account, workplace } = this.held;
    if (account.kind === 'office') {
      const lock = account.lock ?? (workplace.device.sync.status().sessionExpired && 'expired');
      if (lock) {
        void workplace.stopSync();
        return this.set({ phase: 'locked', account, lock, unsent: this.unsent(), problem });
      }
    }
    workplace.startSync();
    this.set({ phase: 'open', account, device: workplace.device });
  }

  /** Turns a failure of the phone's storage into a screen that says so. */
  private async guard(step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      if (error instanceof DatabaseInUse) {
        void error.released.then(() => this.restart());
        return this.set({ phase: 'otherTab' });
      }
      monitoring.report(error, 'session');
      const newerRelease = error instanceof DeviceOpenError && error.reason === 'newerRelease';
      this.set({ phase: 'unreadable', newerRelease });
    }
  }

  private set(state: SessionState): void {
    this.current = state;
    for (const listener of this.listeners) listener();
    if (state.phase !== 'open' && state.phase !== 'signedOut') return;
    scheduleBackgroundSync(state.phase === 'open' && state.account.kind === 'office').catch(
      (error: unknown) => monitoring.report(error, 'background sync'),
    );
  }
}
