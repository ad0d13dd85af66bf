import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DialogProvider } from "./components";
import { hideSplash } from "./device/splash";
import { later } from "./navigation/later";
import RootNavigator from "./navigation/RootNavigator";
import ErrorBoundary from "./screens/Fault/ErrorBoundary";
import StorageFaultScreen from "./screens/Fault/StorageFaultScreen";
import Providers from "./state/Providers";
import { Restart } from "./state/restart";
import { loadStartup } from "./state/startup";

const Toasts = later("Toasts", { isSilent: true });

const App = ({ firstStartup }) => {
  const [{ startup, error, stop }, setOutcome] = useState({});

  const showWhenLoaded = useCallback((loading) => {
    loading
      .then(
        (loaded) => setOutcome({ startup: loaded }),
        (failure) => setOutcome({ error: failure }),
      )
      .finally(hideSplash);
  }, []);

  useEffect(() => showWhenLoaded(firstStartup ?? loadStartup()), [showWhenLoaded, firstStartup]);

  // As an effect, the task starts only once the screens and their background work are gone.
  useEffect(() => {
    if (stop) showWhenLoaded(Promise.resolve().then(stop.whileStopped).then(loadStartup));
  }, [showWhenLoaded, stop]);

  const restart = useCallback((whileStopped) => setOutcome({ stop: { whileStopped } }), []);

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
              <Toasts />
            </Providers>
          </ErrorBoundary>
        )}
      </Restart>
    </SafeAreaProvider>
  );
};

export default App;
