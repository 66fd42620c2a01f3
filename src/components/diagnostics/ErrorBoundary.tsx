import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  onError(error: unknown): void;
  children: ReactNode;
}

/** Unlike a layout's `ErrorBoundary` export, it keeps the database open and sync running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }
}
