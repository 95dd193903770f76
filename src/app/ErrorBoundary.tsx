import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Empty } from '../ui/notices';
import { Screen } from '../ui/Screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: Error): { error: Error } {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen title="Museum Light">
        <Empty
          icon="warning"
          title="Something went wrong"
          text={`Your saved records are unchanged. (${error.message})`}
        >
          <Button kind="primary" label="Start again" onPress={() => this.setState({ error: null })} />
        </Empty>
      </Screen>
    );
  }
}
