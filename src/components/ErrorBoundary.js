import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';

import { StateMessage } from './StateMessage';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StateMessage
        icon={TriangleAlert}
        title="Something went wrong"
        message="Everything that you saved is safe."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
