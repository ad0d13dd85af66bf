import { hide, preventAutoHideAsync } from "expo-splash-screen";

export const holdSplash = () => preventAutoHideAsync().catch(() => {});
export const hideSplash = hide;
