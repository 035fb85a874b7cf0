import type { SyncEvent } from '@fob/device';
import { startMonitoring } from '../platform/monitoring';

export const monitoring = startMonitoring(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);

export function recordSyncEvent(event: SyncEvent): void {
  if (event.type === 'attempt') {
    monitoring.leaveCrumb('Outbox attempt', { commands: event.commands, backlog: event.backlog });
    return;
  }
  monitoring.leaveCrumb('Sync failed', { problem: event.problem });
  // Having no signal is the normal state of a route, and no fault.
  if (event.problem !== 'offline') monitoring.report(event.error, 'sync');
}
