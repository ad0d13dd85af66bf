/** True in a browser on iOS, where the app on the Home Screen starts with an empty storage of its own. */
export const installsWithoutData = () => false;

/** The function that opens the browser's own install dialog, or null while the browser offers none. */
export const useInstallDialog = () => null;
