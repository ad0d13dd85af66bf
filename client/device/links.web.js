/** A page opens in a new tab and is not told where its visitor came from. Mail and phone need no tab. */
export const leaveTo = async (url) => {
  if (url.startsWith("https:")) window.open(url, "_blank", "noopener,noreferrer");
  else window.location.assign(url);
};
