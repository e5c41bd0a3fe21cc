import { Component, type PropsWithChildren } from 'react';
import { FailedState } from './states';

/** Catches a screen that fails to load or to draw, and lets the customer try it again. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return <FailedState onRetry={() => this.setState({ failed: false })} />;
  }
}
