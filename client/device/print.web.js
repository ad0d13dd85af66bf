let frame = null;

export const discardPrint = () => {
  frame?.remove();
  frame = null;
};

/** The frame stays until discardPrint, since a phone's browser reads it again after print() has returned. */
export const printPage = async (html) => {
  discardPrint();
  const page = Object.assign(document.createElement("iframe"), { srcdoc: html });
  page.style.cssText = "position: fixed; top: 0; visibility: hidden";
  frame = page;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  // The app's fonts are in memory, so the page gets them without a request.
  for (const face of document.fonts) page.contentDocument.fonts.add(face);
  page.contentWindow.print();
};
