import { registerRootComponent } from "expo";
import App from "./App";
import { holdSplash } from "./device/splash";
import { withDatabase } from "./storage/database";

holdSplash();

// The database opens while the app is evaluated. Should that fail, the app's first read reports it.
withDatabase(() => {}).catch(() => {});

registerRootComponent(App);
