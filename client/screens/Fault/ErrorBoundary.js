import { Component } from "react";
import { Button, ExportButton } from "../../components";
import { Restart } from "../../state/startup";
import FaultPage from "./FaultPage";

// React offers error boundaries to classes only.
class ErrorBoundary extends Component {
  static contextType = Restart;

  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FaultPage fault="crash">
        {(t) => (
          <>
            <ExportButton file="backup" kind="secondary" />
            <ExportButton file="csv" kind="secondary" />
            <Button label={t.common.retry} onPress={() => this.context()} testID="restart" />
          </>
        )}
      </FaultPage>
    );
  }
}

export default ErrorBoundary;
