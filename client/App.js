import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DialogProvider, ToastHost } from "./components";
import { hideSplash } from "./device/splash";
import RootNavigator from "./navigation/RootNavigator";
import ErrorBoundary from "./screens/Fault/ErrorBoundary";
import StorageFaultScreen from "./screens/Fault/StorageFaultScreen";
import Providers from "./state/Providers";
import { Restart } from "./state/restart";
import { loadStartup } from "./state/startup";

const App = ({ firstStartup }) => {
  const [{ startup, error }, setOutcome] = useState({});

  const showWhenLoaded = useCallback((loading) => {
    loading
      .then(
        (loaded) => setOutcome({ startup: loaded }),
        (failure) => setOutcome({ error: failure }),
      )
      .finally(hideSplash);
  }, []);

  useEffect(() => showWhenLoaded(firstStartup ?? loadStartup()), [showWhenLoaded, firstStartup]);

  const restart = useCallback(
    (whileStopped) => {
      setOutcome({});
      showWhenLoaded(Promise.resolve().then(whileStopped).then(loadStartup));
    },
    [showWhenLoaded],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <Restart value={restart}>
        {error && <StorageFaultScreen error={error} />}
        {startup && (
          <ErrorBoundary>
            <Providers startup={startup}>
              <DialogProvider>
                <RootNavigator />
              </DialogProvider>
              <ToastHost />
            </Providers>
          </ErrorBoundary>
        )}
      </Restart>
    </SafeAreaProvider>
  );
};

export default App;
