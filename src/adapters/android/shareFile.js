import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Writes `text` to the cache directory, and shows Android's share sheet for that file. */
export const shareFile = async ({ name, mimeType, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
