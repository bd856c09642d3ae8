export type Face =
  | "Archivo_500Medium"
  | "Archivo_700Bold"
  | "Archivo_800ExtraBold"
  | "SpaceMono_400Regular"
  | "SpaceMono_700Bold";

interface TypeStyle {
  face: Face;
  size: number;
  /** In ems. */
  leading: number;
  tracking?: number;
  caps?: boolean;
  /** Type that is large already, or has only one line, grows less. */
  growsTo?: number;
}

export const LARGEST_TEXT_SCALE = 2;

const styles = {
  hero: { face: "Archivo_800ExtraBold", size: 64, leading: 1.1, tracking: -0.03, growsTo: 1 },
  figure: { face: "Archivo_800ExtraBold", size: 33, leading: 1.15, tracking: -0.02, growsTo: 1.4 },
  title: { face: "Archivo_800ExtraBold", size: 25, leading: 1.15, tracking: -0.015, growsTo: 1.3 },
  heading: { face: "Archivo_700Bold", size: 21, leading: 1.25, growsTo: 1.6 },
  strong: { face: "Archivo_700Bold", size: 16, leading: 1.25 },
  label: { face: "Archivo_700Bold", size: 15, leading: 1.15 },
  notice: { face: "Archivo_700Bold", size: 14, leading: 1.15, growsTo: 1.5 },
  body: { face: "Archivo_500Medium", size: 15, leading: 1.4 },
  section: { face: "Archivo_800ExtraBold", size: 12, leading: 1.3, tracking: 0.11, caps: true },
  value: { face: "SpaceMono_700Bold", size: 15, leading: 1.35 },
  reading: { face: "SpaceMono_400Regular", size: 12, leading: 1.4 },
  state: { face: "SpaceMono_700Bold", size: 12, leading: 1.35, caps: true },
} as const satisfies Record<string, TypeStyle>;

export type TypeName = keyof typeof styles;
export const TYPE: Record<TypeName, TypeStyle> = styles;
