import { Component } from 'react';
import Button from '../ui/Button';
import WelcomeCard from './WelcomeCard';

/** The stores live outside React, so starting the screens afresh loses no queued action. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <WelcomeCard title="Something went wrong" text="Your tasks and unsent changes are safe.">
        <Button
          label="Back to the app"
          isLarge
          onPress={() => this.setState({ hasFailed: false })}
        />
      </WelcomeCard>
    );
  }
}
