import { setStringAsync } from "expo-clipboard";
import type { TextClipboard } from "../../domain/ports/clipboard";

export const deviceClipboard: TextClipboard = {
  copy: (text) => setStringAsync(text).catch(() => false),
};
