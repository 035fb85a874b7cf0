import type { Device, Profile, SyncStatus } from '@fob/device';
import { type Context, createContext, use, useSyncExternalStore } from 'react';
import type { Feature } from './feature';
import type { Account } from './session/account';
import type { Session } from './session/session';

export interface SignedIn extends Profile {
  account: Account;
}

export const SessionContext = createContext<Session | null>(null);
export const DeviceContext = createContext<Device | null>(null);
export const FeaturesContext = createContext<Feature[] | null>(null);
export const SignedInContext = createContext<SignedIn | null>(null);

function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (!value) throw new Error('This screen is drawn outside the part of the app that it needs');
  return value;
}

/** Signing in and out. */
export const useSessionSteps = (): Session => useProvided(SessionContext);

export const useFeatures = (): Feature[] => useProvided(FeaturesContext);

export const useDevice = (): Device => useProvided(DeviceContext);

/** The user and his company as of the last sync, and the company's day. */
export const useSession = (): SignedIn => useProvided(SignedInContext);

export function useSyncStatus(): SyncStatus {
  const { sync } = useDevice();
  return useSyncExternalStore(sync.subscribe, sync.status);
}
