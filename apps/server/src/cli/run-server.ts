import type { RunningServer } from '../server';
import type { Settings } from '../settings';
import type { Storage } from '../storage/open';

/** Serves until the process is told to stop. `greeting` gives the lines that follow the addresses. */
export async function runServer(
  storage: Storage,
  settings: Settings,
  greeting: (server: RunningServer) => Promise<string[]>,
): Promise<void> {
  // Loaded here, so that the other commands start without the web server.
  const { reloadCertificate, startServer } = await import('../server');
  const server = await startServer(storage, settings);
  // The listeners stay, as npm passes on the Ctrl-C that the terminal has already sent.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  if (settings.tls) process.on('SIGHUP', () => reloadCertificate(server));
  try {
    const lines = [
      `Field Order Booking is running at ${server.url}`,
      '',
      `  Phone app    ${server.url}/app/`,
      `  Back office  ${server.url}/office/`,
      '',
      ...(await greeting(server)),
      'Press Ctrl-C to stop.',
    ];
    console.log(lines.join('\n'));
    await stopAsked;
  } finally {
    await server.stop();
  }
}
