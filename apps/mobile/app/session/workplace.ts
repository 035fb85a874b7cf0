import { type Device, httpSyncApi, openDevice, type SyncEvent } from '@fob/device';
import type { Id } from '@fob/domain';
import type { SyncApi } from '@fob/protocol';
import { openDatabase } from '../../platform/database';
import { watchForeground } from '../../platform/foreground';
import { watchNetwork } from '../../platform/network';
import type { OfficeAccount } from './account';
import type { TokenKeeper } from './token-keeper';

/** An office, as one user reaches it. */
export interface OfficeLine {
  userId: Id;
  api: SyncApi;
  overNetwork: boolean;
  close?(): Promise<void>;
}

export function lineToServer({ server, userId }: OfficeAccount, tokens: TokenKeeper): OfficeLine {
  const api = httpSyncApi({
    baseUrl: server,
    fetch: (url, request) => fetch(url, request),
    tokens: tokens.at(server),
  });
  return { userId, api, overNetwork: true };
}

/** The phone's database, joined to the office with which it syncs. */
export interface Workplace {
  device: Device;
  /** The database was not there before, and has just been made. */
  isNew: boolean;
  /** Syncs from now on: by the clock, on reconnecting and on coming back to the app. */
  startSync(): void;
  stopSync(): Promise<void>;
  close(): Promise<void>;
}

function startSync({ sync }: Device, line: OfficeLine): () => void {
  const stopNetwork = line.overNetwork ? watchNetwork(sync.setOnline) : undefined;
  const stopForeground = watchForeground(() => void sync.now());
  sync.start();
  return () => {
    stopNetwork?.();
    stopForeground();
  };
}

/** Takes charge of the line, which is closed with the workplace or when opening it fails. */
export async function openWorkplace(
  line: OfficeLine,
  onEvent: (event: SyncEvent) => void,
): Promise<Workplace> {
  const { userId, api } = line;
  const file = await openDatabase('phone').catch(async (error: unknown) => {
    await line.close?.();
    throw error;
  });
  const closeFiles = async (): Promise<void> => {
    await file.close();
    await line.close?.();
  };
  const device = await openDevice({ dialect: file.dialect, userId, api, onEvent }).catch(
    async (error: unknown) => {
      await closeFiles();
      throw error;
    },
  );

  let stopWatching: (() => void) | undefined;
  const stopSync = (): Promise<void> => {
    stopWatching?.();
    stopWatching = undefined;
    return device.sync.stop();
  };
  return {
    device,
    isNew: file.isNew,
    startSync: () => void (stopWatching ??= startSync(device, line)),
    stopSync,
    async close() {
      await stopSync();
      await device.close();
      await closeFiles();
    },
  };
}
