import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../ui';
import { monitoring } from './monitoring';

function Fallback({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('signIn.appName')}>
      <ErrorState onRetry={onRetry} />
    </Screen>
  );
}

/** Keeps one screen's fault from closing the app. Sync goes on behind it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    monitoring.report(error, 'screen');
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Fallback onRetry={() => this.setState({ failed: false })} />;
  }
}
