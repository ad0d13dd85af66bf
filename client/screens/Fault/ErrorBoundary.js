import { Component } from "react";
import { Button } from "../../components";
import ExportButton from "../../components/controls/ExportButton";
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
            <ExportButton />
            <Button label={t.common.retry} onPress={() => this.context()} />
          </>
        )}
      </FaultPage>
    );
  }
}

export default ErrorBoundary;
