import { Component } from 'react';
import { FailureScreen } from './FailureScreen.js';

/** After a child throws, renders `fallback`, which defaults to an error screen with a retry. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      this.props.fallback ?? (
        <FailureScreen
          title={'That screen\nstopped working'}
          message="It’s nothing you did, and what you saved is still on this phone. SOS works as always."
          onRetry={() => this.setState({ hasCrashed: false })}
        />
      )
    );
  }
}
