import { Component } from 'react';
import { ErrorState } from './EmptyState';
import { HeaderSurface } from './Header';
import { Screen } from './Screen';

/** Replaces children that threw while rendering with a screen whose Retry mounts them again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={<HeaderSurface isRounded={false} />}>
        <ErrorState
          message="That screen couldn’t open. Everything you saved is still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
