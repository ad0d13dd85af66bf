import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const A4_POINTS = { width: 595, height: 842 };

/** Removes what printPage has left, as when the app was ended with the share sheet open. */
export const discardPrint = () => {
  const folder = new Directory(Paths.cache, "Print");
  if (folder.exists) folder.delete();
};

/** Offers an A4 page of HTML as a PDF, to print, save or send. */
export const printPage = async (html, name) => {
  try {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    file.rename(`${name}.pdf`);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  } finally {
    discardPrint();
  }
};
