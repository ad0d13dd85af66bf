import { registerRootComponent } from "expo";
import App from "./App";

export const register = (firstStartup) => registerRootComponent(() => <App firstStartup={firstStartup} />);
