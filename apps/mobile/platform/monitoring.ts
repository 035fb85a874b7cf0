// Bugsnag listens to NetInfo, which must be configured before anyone does.
import './network';
import type { Client, Event } from '@bugsnag/expo';
import type { Id } from '@fob/domain';

/** Figures and fixed words only: never a name, a note or an amount. */
export type Crumb = Record<string, number | string | boolean | undefined>;

/** Reports crashes and sync errors with the user's id, and nothing about any shop. */
export interface Monitoring {
  setUser(userId: Id | undefined): void;
  leaveCrumb(name: string, details: Crumb): void;
  report(error: unknown, context: string): void;
}

/** Only our own error classes are known to keep people's text out of their messages. */
const SAFE_MESSAGES = new Set(['SyncFailure', 'DeviceOpenError']);

function scrub(event: Event): void {
  for (const error of event.errors) {
    if (SAFE_MESSAGES.has(error.errorClass)) continue;
    // A stack's text begins with the message, whose later lines can be mistaken for frames.
    const laterLines = error.errorMessage.split('\n').slice(1).join();
    error.stacktrace = error.stacktrace.filter(({ file }) => !laterLines.includes(file));
    error.errorMessage = '';
  }
  // A thrown value that is no Error is attached whole, under the name of whatever caught it.
  const { metaData } = (event as unknown as { toJSON(): { metaData: object } }).toJSON();
  for (const section of Object.keys(metaData)) event.clearMetadata(section);
}

function startBugsnag(apiKey: string): Client {
  // Loaded here because it installs global handlers, and a build without a key wants none of it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const Bugsnag = (require('@bugsnag/expo') as typeof import('@bugsnag/expo')).default;
  return Bugsnag.createClient({
    apiKey,
    // The automatic breadcrumbs carry console output and whole URLs.
    enabledBreadcrumbTypes: [],
    onError: scrub,
    logger: null,
  });
}

/** Does nothing, and sends nothing, without a key. */
export function startMonitoring(apiKey: string | undefined): Monitoring {
  const client = apiKey ? startBugsnag(apiKey) : undefined;
  return {
    setUser: (userId) => client?.setUser(userId),
    leaveCrumb: (name, details) => client?.leaveBreadcrumb(name, details, 'process'),
    report: (error, context) =>
      client?.notify(error instanceof Error ? error : new Error('Not an error'), (event) => {
        event.context = context;
      }),
  };
}
