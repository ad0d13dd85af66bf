import { registerRootComponent } from "expo";
import App from "./App";
import { holdSplash } from "./device/splash";
// Notes the zone now. Other modules are evaluated on first use, which for this one is after joining.
import "./device/timeZone";
import { withDatabase } from "./storage/database";

holdSplash();

// The database opens while the app is evaluated. Should that fail, the app's first read reports it.
withDatabase(() => {}).catch(() => {});

registerRootComponent(App);

// The first screen will need these, and evaluating them now fills the wait for the database.
setTimeout(() => {
  require("./navigation/RootNavigator");
  require("react-native-svg");
});
