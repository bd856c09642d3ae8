import { mkdirSync, writeFileSync } from "node:fs";
import { WaveFile } from "wavefile";

const SAMPLE_RATE = 22_050;
const SECONDS = 0.06;

/** A relay-like click: a sharp tick over a lower knock that rings a little longer. */
function click(hertz: number): Uint8Array {
  const samples = Array.from({ length: SAMPLE_RATE * SECONDS }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const tone = (pitch: number, decay: number): number =>
      Math.sin(2 * Math.PI * pitch * time) * Math.exp(-time * decay);
    return Math.round(14_000 * (tone(hertz * 2.4, 420) + tone(hertz, 130)));
  });
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, "16", samples);
  return wave.toBuffer();
}

mkdirSync("assets/sounds", { recursive: true });
writeFileSync("assets/sounds/on.wav", click(1250));
writeFileSync("assets/sounds/off.wav", click(820));
