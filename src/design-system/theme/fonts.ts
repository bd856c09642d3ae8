import { Archivo_500Medium } from "@expo-google-fonts/archivo/500Medium";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { Archivo_800ExtraBold } from "@expo-google-fonts/archivo/800ExtraBold";
import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { loadAsync } from "expo-font";
import AuxhandIcons from "../../../assets/generated/auxhand_icons.ttf";
import type { Face } from "../tokens/type";

const FONT_FILES: Record<Face | "AuxhandIcons", number> = {
  Archivo_500Medium,
  Archivo_700Bold,
  Archivo_800ExtraBold,
  SpaceMono_400Regular,
  SpaceMono_700Bold,
  AuxhandIcons,
};

/** Never rejects: the system's face will do for switching a light. */
export function loadFonts(): Promise<void> {
  return loadAsync(FONT_FILES).catch(() => {});
}
