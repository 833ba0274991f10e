import { Component, type ReactNode } from 'react';

interface MapErrorBoundaryProps {
  onError?: (error: unknown) => void;
  children: ReactNode;
}

export class MapErrorBoundary extends Component<MapErrorBoundaryProps> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
