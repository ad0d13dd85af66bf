import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const EXPORT_FOLDER = "exports";
const PICKER_FOLDER = "DocumentPicker";

// Android's file providers give a backup or a CSV file any of these types.
const FILE_TYPES = [
  "text/*",
  "application/json",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];

const removeFolder = (name) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

/** Opens the share sheet. The file stays until the next export, as the receiving app may read it later. */
export const shareFile = async (name, text, mimeType) => {
  removeFolder(EXPORT_FOLDER);
  const file = new File(Paths.cache, EXPORT_FOLDER, name);
  file.create({ intermediates: true });
  // As bytes, so that no native string conversion can drop the byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType });
};

/** Resolves with { name, size, readBytes(), release() }, or with null when the user picks nothing. */
export const pickFile = async () => {
  // iOS always hands over a copy, so on both systems `release` never touches the user's own file.
  const copyToCacheDirectory = Platform.OS === "android";
  const { canceled, assets } = await getDocumentAsync({ type: FILE_TYPES, copyToCacheDirectory });
  if (canceled) return null;
  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    size: copy.size,
    readBytes: () => copy.bytes(),
    release: () => copy.delete(),
  };
};

export const clearFiles = async () => [EXPORT_FOLDER, PICKER_FOLDER].forEach(removeFolder);
