import type { Server as TlsServer } from 'node:https';
import { startDailyJobs } from './daily-jobs';
import { type App, buildApp, readCertificate } from './http/app';
import type { Settings } from './settings';
import type { Storage } from './storage/open';
import { UsageError } from './usage-error';

export interface RunningServer extends App {
  url: string;
  /** Finishes the requests in hand. The storage stays open. */
  stop(): Promise<void>;
}

/** After this, connections are cut. A phone sends again whatever got no answer. */
const SHUTDOWN_GRACE_MS = 8000;

const LISTEN_ADVICE: Record<string, string> = {
  EADDRINUSE: 'The port is in use: stop the other program, or set PORT.',
  EACCES: 'This user may not use that port: set PORT to one above 1023.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
  ENOTFOUND: 'HOST is not an address of this machine.',
};

export async function startServer(storage: Storage, settings: Settings): Promise<RunningServer> {
  const built = await buildApp(storage, settings);
  const { app, services } = built;
  const { host, port } = settings;
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    const advice = LISTEN_ADVICE[error.code ?? ''];
    throw advice ? new UsageError(`Cannot listen on ${host}:${port}. ${advice}`) : error;
  });
  await services.provider().catch(async (error: unknown) => {
    // Left listening, the process would neither serve nor end.
    await app.close();
    throw error;
  });
  const stopJobs = startDailyJobs(services, app.log);
  return {
    ...built,
    url: services.publicUrl(),
    async stop() {
      // A connection that was busy at first would otherwise be kept alive after its answer.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      const cut = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([app.close(), stopJobs()]);
      clearInterval(sweep);
      clearTimeout(cut);
    },
  };
}

/** Takes up a renewed certificate without dropping a connection. */
export function reloadCertificate({ app, services }: RunningServer): void {
  const { tls } = services.settings;
  try {
    if (tls) (app.server as TlsServer).setSecureContext(readCertificate(tls));
    app.log.info('certificate reloaded');
  } catch (error) {
    app.log.error({ err: error }, 'the certificate in use is kept');
  }
}
