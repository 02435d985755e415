import { Component } from 'react';
import { FailureScreen } from './FailureScreen.js';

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
      <FailureScreen
        title="That screen stopped working"
        message="It’s nothing you did, and what you saved is still on this phone. SOS works as always."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
