import { registerRootComponent } from "expo";
import App from "./App";
import { holdSplash } from "./device/splash";
import { loadStartup } from "./state/startup";

holdSplash();

// The database opens while the rest of the app is evaluated.
const firstStartup = loadStartup();

registerRootComponent(() => <App firstStartup={firstStartup} />);
