export type SoundCue = "on" | "off";
export type HapticCue = SoundCue | "long-press" | "step" | "failure";

/** Neither sound nor haptics ever throws: a lost click must not cost a command. */
export interface Sound {
  /** Opens a mixing audio session and loads the clicks. */
  enable(): void;
  disable(): void;
  /** Silent until `enable` has taken effect. */
  play(cue: SoundCue): void;
}

export interface Haptics {
  play(cue: HapticCue): void;
}
