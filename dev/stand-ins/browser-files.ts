import { getDocumentAsync } from "expo-document-picker";
import type { OfferedFile } from "../../src/domain/ports/files";

/** The real picker, with `fetch` in place of expo-file-system, which has no browser version. */
export async function pickInBrowser(): Promise<OfferedFile | null> {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  return {
    name: asset.name,
    size: asset.size ?? null,
    read: async () => new Uint8Array(await (await fetch(asset.uri)).arrayBuffer()),
  };
}
