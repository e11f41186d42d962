import { Component, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';

type Props = { children: ReactNode; onReset(): void };

/** Replaces a screen that threw. Resetting mounts the navigator again, which starts on Home. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleReset = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen title="Linkloupe">
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="This screen could not be shown. Your history and settings are untouched."
          >
            <Button label="Back to Home" variant="filled" onPress={this.handleReset} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
}
