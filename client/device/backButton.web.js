/**
 * Makes the browser's back button go back in the app, through one extra history entry. The address never changes,
 * since a reload would send it to the server. Returns the function that stops it.
 */
export const followBackButton = (navigation) => {
  const { history } = window;
  const keepExtraEntry = () => {
    if (navigation.canGoBack() && !history.state?.isExtra) history.pushState({ isExtra: true }, "");
  };
  const onPop = () => {
    if (history.state?.isExtra) return;
    if (!navigation.canGoBack()) return history.back();
    keepExtraEntry();
    navigation.goBack();
  };
  const stopListening = navigation.addListener("state", keepExtraEntry);
  window.addEventListener("popstate", onPop);
  return () => {
    stopListening();
    window.removeEventListener("popstate", onPop);
  };
};
