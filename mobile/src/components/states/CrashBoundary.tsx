import { Component } from 'react';
import type { PropsWithChildren } from 'react';

import { CrashView } from './CrashView';

type CrashBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

/** Replaces a tree that threw while rendering with an offer to mount it again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (this.state.hasCrashed) {
      return <CrashView onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
