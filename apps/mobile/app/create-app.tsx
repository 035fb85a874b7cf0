import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { defineBackgroundSync } from '../platform/background-sync';
import { beginLaunch } from '../platform/launch';
import { UiProvider } from '../ui';
import { SessionContext } from './contexts';
import { ErrorBoundary } from './error-boundary';
import { Gate } from './gate';
import { startLanguage } from './language';
import { monitoring } from './monitoring';
import { Session } from './session/session';

/** Starts the app's work as the bundle loads, and returns the component that shows it. */
export function createApp(session = new Session()): ComponentType {
  // First, so that a crash during the start is reported too.
  monitoring.leaveCrumb('Started', {});
  beginLaunch();
  defineBackgroundSync(() => session.syncInBackground());
  // The database opens while the fonts load.
  void session.start();
  const language = startLanguage();

  return function App(): ReactElement | null {
    const [ready, setReady] = useState(false);
    useEffect(() => void language.then(() => setReady(true)), []);
    if (!ready) return null;
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <SessionContext value={session}>
          <UiProvider>
            <ErrorBoundary>
              <Gate />
            </ErrorBoundary>
          </UiProvider>
        </SessionContext>
      </SafeAreaProvider>
    );
  };
}
