import { Component } from 'react';
import { Platform } from 'react-native';
import { reportError } from '../services/errorReporting';
import { EmptyState, Screen } from './common';

export default class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { failed: false };
  }

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportError(error, 'render');
  }

  // On the web the cause may be a script that did not load, which only a reload fetches again.
  tryAgain = () => (Platform.OS === 'web' ? window.location.reload() : this.setState({ failed: false }));

  render() {
    const { failed } = this.state;
    const { children } = this.props;
    if (!failed) return children;
    return (
      <Screen centered width="form">
        <EmptyState
          icon="warning-outline"
          tone="danger"
          title="This screen could not be shown"
          message="Saved drafts and queued clock events are safe. If it happens again, tell your admin."
          action={{ title: 'Try again', onPress: this.tryAgain }}
        />
      </Screen>
    );
  }
}
