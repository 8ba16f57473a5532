import { Component, type ReactNode } from 'react';
import { TroubleScreen } from './TroubleScreen';

interface State {
  readonly message: string | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { message: null };

  static getDerivedStateFromError(error: unknown): State {
    return { message: String(error) };
  }

  override render() {
    const { message } = this.state;
    if (message === null) return this.props.children;
    return (
      <TroubleScreen
        trouble="crash"
        detail={message}
        onRetry={() => this.setState({ message: null })}
      />
    );
  }
}
