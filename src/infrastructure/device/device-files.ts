import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { cancelAll } from "../../domain/ports/cancel";
import type { Files, OfferedFile } from "../../domain/ports/files";
import { appForeground } from "./app-foreground";

function sizeOf(file: File): number | null {
  try {
    // A provider that will not say gives 0, or throws.
    return file.size || null;
  } catch {
    return null;
  }
}

/** A content:// address often ends in a row number, which is no name. */
function nameOf(file: File): string {
  return /[^/:]+\.[a-z]\w*$/i.exec(file.name)?.[0] ?? "";
}

function offer(file: File, name: string = nameOf(file)): OfferedFile {
  // `bytes`, because `open` throws on some content:// addresses.
  return { name, size: sizeOf(file), read: async () => file.bytes() };
}

/** "Open with" brings the file's address. "Share" brings our own, with the file in a payload. */
function receivedOnAndroid(url: string | null): File | null {
  const addresses = [...getSharedPayloads().map(({ value }) => value), url];
  const address = addresses.find((candidate) => /^(content|file):\/\//.test(candidate ?? ""));
  clearSharedPayloads();
  return address ? new File(address) : null;
}

/**
 * iOS puts a copy in the app's Inbox. Looking there also finds the file that started the app,
 * whose address `Linking` never hears of once CarPlay's scenes are on.
 */
function receivedOnIos(): File | null {
  const inbox = new Directory(Paths.document, "Inbox");
  const files = inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
  // Into the cache, so that it is neither offered again nor backed up.
  for (const file of files) file.moveSync(Paths.cache, { overwrite: true });
  return files.at(-1) ?? null;
}

export const deviceFiles: Files = {
  async pick() {
    // No copy on Android, where a huge file would be read whole before it could be refused.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: Platform.OS === "ios",
    });
    const [asset] = assets ?? [];
    return asset ? offer(new File(asset.uri), asset.name) : null;
  },

  watchShared(listener) {
    const receive = (url: string | null): void => {
      try {
        const file = Platform.OS === "android" ? receivedOnAndroid(url) : receivedOnIos();
        if (file) listener(offer(file));
      } catch (error) {
        if (url)
          listener({ name: Paths.basename(url), size: null, read: () => Promise.reject(error) });
      }
    };
    // An Android activity that starts while the app is still running brings its file without an event.
    let launchUrl: string | null = null;
    const lookAtLaunch = async (): Promise<void> => {
      const url = await Linking.getInitialURL();
      receive(url === launchUrl ? null : url);
      launchUrl = url;
    };
    void lookAtLaunch();
    const opened = Linking.addEventListener("url", ({ url }) => receive(url));
    return cancelAll(
      () => opened.remove(),
      appForeground.watch((active) => active && lookAtLaunch()),
    );
  },
};
