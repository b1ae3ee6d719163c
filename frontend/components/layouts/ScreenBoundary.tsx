import { Component, Suspense, type ReactNode } from 'react';
import { ErrorState, Loading } from './States';

/** Waits for code that loads on demand, and keeps one screen's crash from taking the app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { error?: unknown }> {
  override state: { error?: unknown } = {};

  static getDerivedStateFromError = (error: unknown) => ({ error });

  override render() {
    const { error } = this.state;
    if (error)
      return <ErrorState error={error} onRetry={() => this.setState({ error: undefined })} />;
    return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
  }
}
