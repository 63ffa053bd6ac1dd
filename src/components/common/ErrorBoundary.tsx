import React from 'react';

interface ErrorBoundaryProps extends React.PropsWithChildren {
  onError: (error: unknown) => void;
  /** `recover` mounts the children again. */
  renderFallback: (recover: () => void) => React.ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

class ErrorBoundary extends React.Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasFailed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasFailed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): React.ReactNode {
    return this.state.hasFailed
      ? this.props.renderFallback(() => this.setState({hasFailed: false}))
      : this.props.children;
  }
}

export default ErrorBoundary;
