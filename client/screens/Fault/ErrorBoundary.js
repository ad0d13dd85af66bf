import { Component } from "react";
import { Button } from "../../components";
import { later } from "../../navigation/later";
import { Restart } from "../../state/restart";
import FaultPage from "./FaultPage";

const ExportButton = later("ExportButton", { isSilent: true });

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
