import { registerRootComponent } from "expo";
import App from "./App";
import { holdSplash } from "./device/splash";
// Notes the zone now. Other modules are evaluated on first use, which for this one is after joining.
import "./device/timeZone";
import { warmUpHome } from "./navigation/warmUp";
import { withDatabase } from "./storage/database";

holdSplash();

// The database opens while React starts. Should that fail, the app's first read reports it.
withDatabase(warmUpHome).catch(() => {});

registerRootComponent(App);
