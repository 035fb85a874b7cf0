import type { Device } from '@fob/device';
import type { Account, Lock, OfficeAccount } from './account';

/** Why a sign-in ended without signing anyone in. */
export type SignInProblem = 'inactive' | 'unreachable' | 'noBrowser';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedOut'; problem?: SignInProblem }
  | { phase: 'open'; account: Account; device: Device }
  | { phase: 'locked'; account: OfficeAccount; lock: Lock; unsent: number; problem?: SignInProblem }
  /** Someone else has signed in, and the phone still holds its owner's unsent work. */
  | { phase: 'handover'; account: OfficeAccount; newcomer: OfficeAccount; unsent: number }
  /** The web app is open in another tab. */
  | { phase: 'otherTab' }
  /** The database cannot be opened, and is left as it is. */
  | { phase: 'unreadable'; newerRelease: boolean };

export type StateIn<P extends SessionState['phase']> = Extract<SessionState, { phase: P }>;
