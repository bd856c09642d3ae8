import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";
import offClick from "../../../assets/sounds/off.wav";
import onClick from "../../../assets/sounds/on.wav";
import type { Sound, SoundCue } from "../../domain/ports/cues";

export class MixingSound implements Sound {
  private wanted = false;
  private players: Record<SoundCue, AudioPlayer> | null = null;

  enable(): void {
    this.wanted = true;
    // If mixing cannot be set there are no players: silence is better than paused music.
    this.load().catch(() => {});
  }

  disable(): void {
    this.wanted = false;
    for (const player of Object.values(this.players ?? {})) player.release();
    this.players = null;
  }

  play(cue: SoundCue): void {
    const player = this.players?.[cue];
    // A player that has finished stays at its end.
    player
      ?.seekTo(0)
      .then(() => player.play())
      .catch(() => {});
  }

  private async load(): Promise<void> {
    // Every field is given, because Android takes a missing one as leave to pause the music.
    await setAudioModeAsync({
      interruptionMode: "mixWithOthers",
      // An iPhone's silent switch covers clicks; Android's ringer mode does not govern media.
      playsInSilentMode: Platform.OS === "android",
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
    });
    if (this.wanted)
      this.players ??= { on: createAudioPlayer(onClick), off: createAudioPlayer(offClick) };
  }
}
