import { Component, createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/generated';
import { useAppDispatch } from '../store/hooks';
import { ContentColumn } from './ContentColumn';
import { EmptyState } from './states/EmptyState';

/** True once the user has restarted the app after a rendering error. */
export const HasRestartedContext = createContext(false);

interface ErrorBoundaryState {
  hasFailed: boolean;
  hasRestarted: boolean;
}

/** Replaces the screens with a restart button when rendering throws. The store is kept. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasFailed: false, hasRestarted: false };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({ hasFailed: false, hasRestarted: true })} />
    ) : (
      <HasRestartedContext value={this.state.hasRestarted}>
        {this.props.children}
      </HasRestartedContext>
    );
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function restartApp(): void {
    // A cached response may be what failed to render.
    dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <ContentColumn>
      <EmptyState
        scene="dusk"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: restartApp }}
      />
    </ContentColumn>
  );
}
