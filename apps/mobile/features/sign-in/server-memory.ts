import { useEffect, useState } from 'react';
import { secureStorage } from '../../platform/secure-storage';
import { ownServer } from '../../platform/sign-in';

const KEY = 'server';

export function rememberServer(server: string): Promise<void> {
  return secureStorage.set(KEY, server);
}

/** The address to offer: the app's own, else the last one used. Undefined while it is being read. */
export function useLikelyServer(): string | undefined {
  const [server, setServer] = useState(ownServer);
  useEffect(() => {
    if (ownServer()) return;
    secureStorage.get(KEY).then(
      (stored) => setServer(stored ?? ''),
      () => setServer(''),
    );
  }, []);
  return server;
}
