import { getDocumentAsync } from "expo-document-picker";

let downloadUrl = null;

/** The browser holds an export in memory for as long as its address is valid. */
export const clearFiles = async () => {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
};

export const shareFile = async (name, text, mimeType) => {
  await clearFiles();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
};

export const pickFile = async () => {
  // With base64, the picker would read the whole file before its size is known.
  const { canceled, assets } = await getDocumentAsync({
    type: [".json", ".csv", ".tsv", ".txt"],
    base64: false,
  });
  if (canceled || assets.length === 0) return null;
  const [{ name, size, file, uri }] = assets;
  return {
    name,
    size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
};
