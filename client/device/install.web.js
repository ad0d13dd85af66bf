import { useEffect, useState } from "react";

// An iPad calls itself a Mac.
const isIos = () =>
  /iPhone|iPad/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1);

const isInstalled = () => navigator.standalone || window.matchMedia("(display-mode: standalone)").matches;

export const installsWithoutData = () => isIos() && !isInstalled();

export const useInstallDialog = () => {
  // public/start.js keeps an offer that came earlier.
  const [offer, setOffer] = useState(window.installOffer);

  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener("beforeinstallprompt", setOffer, listening);
    window.addEventListener("appinstalled", () => setOffer(null), listening);
    return () => listening.abort();
  }, []);

  if (!offer) return null;
  return () => {
    // An offer can be shown once.
    delete window.installOffer;
    setOffer(null);
    offer.prompt();
  };
};
