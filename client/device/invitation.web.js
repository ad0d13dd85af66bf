export const onOpenedAt = (handle) => {
  handle(window.location.href);
};

export const forgetInvitation = () => {
  const { history, location } = window;
  const showPlainAddress = () => location.pathname !== "/" && history.replaceState(history.state, "", "/");
  showPlainAddress();
  // The history entry before this one has the invitation's address too.
  window.addEventListener("popstate", showPlainAddress);
  return () => window.removeEventListener("popstate", showPlainAddress);
};
