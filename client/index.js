import "expo";
import { holdSplash } from "./device/splash";
import { register } from "./register";
import { loadStartup } from "./state/startup";

holdSplash();

// The database opens while the rest of the app is evaluated.
register(loadStartup());
