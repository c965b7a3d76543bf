import { Component } from 'react';

/**
 * Replaces its children with `Fallback` after a render error, which React logs. Its `onReset` mounts
 * them again. React has no hook for this, so it is a class.
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onReset={() => this.setState({ hasError: false })} />;
  }
}
