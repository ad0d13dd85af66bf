import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Button, EmptyState, Screen } from "../components";
import { afterNextFrame } from "../device/frames";
import { useLocale } from "../state/locale";
import { syncQuery } from "../state/queries";

// The web's first download logs drinks. The other screens of routes.js are a second one, which follows at once.

let downloaded;

const routesQuery = {
  ...syncQuery(["routes"], async () => {
    await new Promise(afterNextFrame);
    return (downloaded = await import("./routes"));
  }),
  // A restart of the app clears the query, but not the code.
  initialData: () => downloaded,
  structuralSharing: false,
};

/** Stands in for a screen that has not arrived. */
const DownloadScreen = ({ navigation }) => {
  const { t } = useLocale();
  const hasFailed = useQuery(routesQuery).failureCount > 0;
  return (
    <Screen title={t.common.appName} isRoot={!navigation.canGoBack()}>
      {hasFailed ? (
        <EmptyState icon="wifi-off" title={t.common.fault.notLoaded} testID="fault">
          <Button label={t.common.retry} onPress={() => window.reloadApp().catch(() => {})} />
        </EmptyState>
      ) : (
        <EmptyState icon="download" title={t.common.loading} testID="downloading" />
      )}
    </Screen>
  );
};

const FIRST_ROUTES = {
  TABS: { Home: () => require("../screens/Home/HomeScreen") },
  SHEETS: { LogDrink: () => require("../screens/LogDrink/LogDrinkScreen") },
  ALWAYS: { Download: () => ({ default: DownloadScreen }) },
};

/** The routes that have arrived. Navigating to another waits on the download's screen, and goes on from there. */
const useRoutes = (navigationRef) => {
  const { data: routes } = useQuery(routesQuery);
  const awaited = routes && navigationRef.getCurrentRoute()?.params?.awaited;

  useEffect(() => {
    if (awaited) navigationRef.dispatch(awaited);
  }, [awaited, navigationRef]);

  if (routes) return { routes };
  return {
    routes: FIRST_ROUTES,
    onUnhandledAction: (action) => action.payload && navigationRef.navigate("Download", { awaited: action }),
  };
};

export default useRoutes;
