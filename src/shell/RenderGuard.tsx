import { Component, type ReactNode } from "react";

import { Setback } from "./Setback";

type State = { caught: { error: unknown } | null };

/** An uncaught render error would end the app, and the recording with it. */
export class RenderGuard extends Component<{ children: ReactNode }, State> {
  override state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  override render(): ReactNode {
    const { caught } = this.state;
    if (!caught) return this.props.children;
    return (
      <Setback
        title="shell.renderFailed"
        hint="shell.renderFailedHint"
        error={caught.error}
        onRetry={() => this.setState({ caught: null })}
      />
    );
  }
}
