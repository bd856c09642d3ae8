import type { PanelButton } from "../layout/resolve-panel";
import { isCommandNotice, type Notices } from "../notices";
import { type Cancel, cancelAll } from "../ports/cancel";
import type { HapticCue, Haptics, Sound, SoundCue } from "../ports/cues";
import type { Preferences } from "../settings/preferences";

/** Clicks and haptics, as the settings allow. */
export class Cues {
  private muted = false;
  private audible = false;

  constructor(
    private readonly sound: Sound,
    private readonly haptics: Haptics,
    private readonly preferences: Preferences,
  ) {}

  follow(notices: Notices): Cancel {
    this.syncSound();
    return cancelAll(
      this.preferences.store.subscribe(() => this.syncSound()),
      notices.store.subscribe(({ latest }) => {
        if (latest && isCommandNotice(latest)) this.feel("failure");
      }),
    );
  }

  switched(button: Pick<PanelButton, "soundOn">, cue: SoundCue): void {
    if (this.audible && button.soundOn) this.sound.play(cue);
    this.feel(cue);
  }

  feel(cue: HapticCue): void {
    if (this.preferences.store.getState().haptics) this.haptics.play(cue);
  }

  /** An audio session can stop a car's radio, so none is open while a car is connected. */
  mute(muted: boolean): void {
    this.muted = muted;
    this.syncSound();
  }

  private syncSound(): void {
    const audible = this.preferences.store.getState().sounds && !this.muted;
    if (audible === this.audible) return;
    this.audible = audible;
    if (audible) this.sound.enable();
    else this.sound.disable();
  }
}
