import { Component, type ReactNode } from 'react';
import { Button, Txt } from './common';
import { WelcomeFrame } from './WelcomeFrame';

/** Offers a way on when a screen fails to draw or, on the web, to download. */
export class CrashGuard extends Component<{ onRestart?(): void; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    const { onRestart = () => this.setState({ crashed: false }) } = this.props;
    return (
      <WelcomeFrame title="Something went wrong">
        <Txt quiet>Your drafts and unsent notes are safe on this device.</Txt>
        <Button label="Start again" onPress={onRestart} />
      </WelcomeFrame>
    );
  }
}
