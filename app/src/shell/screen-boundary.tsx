import { reloadAppAsync } from 'expo';
import { Component, Suspense, type ReactNode } from 'react';
import { Failure } from '../server/loaded';
import { Loading } from '../ui/empty-state';

/** A screen that cannot be fetched or drawn leaves the navigation standing. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <Failure code="unavailable" onRetry={() => void reloadAppAsync()} />
    ) : (
      <Suspense fallback={<Loading />}>{this.props.children}</Suspense>
    );
  }
}
