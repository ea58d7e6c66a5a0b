import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** Replaces a subtree that threw while rendering with a screen that offers Retry. */
export class CrashBoundary extends Component<
  { children: ReactNode },
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen showsOfflineBanner={false}>
        <ErrorState
          title="Something went wrong"
          message="Airnook couldn’t show this screen. Your devices and alarms keep working."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
