import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { clearFiles } from "./files";

const A4_POINTS = { width: 595, height: 842 };

/** Removes what printPage has left. */
export const discardPrint = clearFiles;

/** Offers an A4 page of HTML as a PDF, to print, save or send. */
export const printPage = async (html, name) => {
  await discardPrint();
  try {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    file.rename(`${name}.pdf`);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  } finally {
    await discardPrint();
  }
};
