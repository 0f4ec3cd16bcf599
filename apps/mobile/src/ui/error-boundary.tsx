import { Component, type PropsWithChildren, type ReactNode } from 'react';

type Props = PropsWithChildren<{ fallback(retry: () => void): ReactNode }>;

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  private readonly retry = () => this.setState({ hasFailed: false });

  override render() {
    return this.state.hasFailed ? this.props.fallback(this.retry) : this.props.children;
  }
}
