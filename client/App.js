import { QueryClientProvider, useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useCallback, useEffect, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DialogProvider } from "./components";
import { hideSplash } from "./device/splash";
import RootNavigator from "./navigation/RootNavigator";
import ErrorBoundary from "./screens/Fault/ErrorBoundary";
import StorageFaultScreen from "./screens/Fault/StorageFaultScreen";
import { ChatProvider } from "./state/chat";
import { ClockProvider } from "./state/clock";
import { DraftProvider } from "./state/draft";
import { ExpertProvider } from "./state/expert";
import { LocaleProvider } from "./state/locale";
import { queryClient } from "./state/queries";
import { loadStartup, Restart, SharedQueriesProvider } from "./state/startup";

/** One run of the app. It starts in an effect, when the screens of the previous run and their work are gone. */
const Run = ({ whileStopped }) => {
  const { data, error, mutate } = useMutation({
    mutationFn: async () => {
      await whileStopped?.();
      return loadStartup();
    },
    onSettled: () => hideSplash(),
  });
  useEffect(() => mutate(), [mutate]);

  if (error) return <StorageFaultScreen error={error} />;
  if (!data) return null;
  return (
    <ErrorBoundary>
      <SharedQueriesProvider>
        <ClockProvider>
          <LocaleProvider initialChoice={data.chosenLanguage}>
            <DraftProvider>
              <ChatProvider>
                <ExpertProvider>
                  <DialogProvider>
                    <RootNavigator />
                  </DialogProvider>
                </ExpertProvider>
              </ChatProvider>
            </DraftProvider>
          </LocaleProvider>
        </ClockProvider>
      </SharedQueriesProvider>
    </ErrorBoundary>
  );
};

const App = () => {
  const [run, setRun] = useState({ number: 0 });
  const restart = useCallback(
    (whileStopped) => setRun(({ number }) => ({ number: number + 1, whileStopped })),
    [],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <Restart value={restart}>
          <Run key={run.number} whileStopped={run.whileStopped} />
        </Restart>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
};

export default App;
