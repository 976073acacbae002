import {Component, type ReactNode} from 'react';
import {CrashState} from './CrashState';

/** Catches errors outside the router, which has its own boundary around each page. */
export class ErrorBoundary extends Component<{children: ReactNode}> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashState /> : this.props.children;
  }
}
