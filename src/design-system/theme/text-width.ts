/** Archivo Bold's advance widths for ASCII from the space on, in hundredths of an em. */
const ADVANCES = [
  20, 31, 46, 60, 56, 98, 77, 26, 37, 37, 41, 65, 31, 34, 31, 30, 60, 60, 60, 60, 60, 60, 60, 60,
  60, 60, 34, 34, 65, 65, 65, 62, 101, 73, 73, 74, 74, 69, 63, 81, 76, 31, 61, 73, 60, 88, 76, 80,
  69, 80, 73, 68, 65, 75, 70, 97, 71, 70, 66, 35, 30, 35, 65, 52, 23, 58, 61, 58, 61, 59, 33, 61,
  61, 27, 27, 57, 27, 90, 61, 62, 61, 61, 38, 56, 35, 61, 55, 80, 58, 55, 52, 40, 26, 40, 65,
];
const FIRST_CODE = 32;
/** From here on, scripts are square and may break between any two characters. */
const FIRST_WIDE_CODE = 0x2600;

function emsOf(text: string): number {
  let hundredths = 0;
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    hundredths += ADVANCES[code - FIRST_CODE] ?? (code >= FIRST_WIDE_CODE ? 110 : 68);
  }
  return hundredths / 100;
}

/** The narrowest width, in ems, at which the label fits on two lines with no word broken. */
export function twoLineEms(label: string): number {
  const characters = [...label.normalize("NFD").replace(/\p{M}/gu, "").normalize("NFC")];
  let narrowest = emsOf(characters.join(""));
  characters.forEach((character, index) => {
    if (!" -".includes(character) && (character.codePointAt(0) ?? 0) < FIRST_WIDE_CODE) return;
    const lines = [characters.slice(0, index + 1), characters.slice(index + 1)];
    narrowest = Math.min(narrowest, Math.max(...lines.map((line) => emsOf(line.join("").trim()))));
  });
  return narrowest;
}
