import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';

import { StateMessage } from './StateMessage';

/** `onRetry` is called before `children` are mounted again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  retryRender = () => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <>
        {/* Other screens have a red header under a light status bar. */}
        <StatusBar style="auto" />
        <StateMessage
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything that you saved is safe."
          action={{ label: 'Try again', onPress: this.retryRender }}
        />
      </>
    );
  }
}
