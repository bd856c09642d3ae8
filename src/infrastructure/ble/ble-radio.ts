import { Platform } from "react-native";
import { BleManager, State } from "react-native-ble-plx";
import { createStore } from "zustand/vanilla";
import type { Cancel } from "../../domain/ports/cancel";
import { LinkError, type RadioState } from "../../domain/ports/unit-link";
import { hasBluetoothPermission } from "./permissions";

/** Unknown and Resetting are missing: they pass by themselves. */
const SETTLED: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: "on",
  [State.PoweredOff]: "off",
  [State.Unauthorized]: "denied",
  [State.Unsupported]: "unsupported",
};

/** The library's manager, and whether it may be used. */
export class BleRadio {
  private readonly store = createStore<{ state?: RadioState }>(() => ({}));
  private built: BleManager | null = null;

  /** Building it makes iOS ask for permission, so that waits for the first scan or connect. */
  get manager(): BleManager {
    if (!this.built) {
      this.built = new BleManager();
      this.built.onStateChange((state) => this.store.setState({ state: SETTLED[state] }), true);
    }
    return this.built;
  }

  watch(listener: (state: RadioState) => void): Cancel {
    if (Platform.OS === "android") void this.manager;
    const { state: settled } = this.store.getState();
    if (settled) listener(settled);
    return this.store.subscribe(({ state }, before) => {
      if (state && state !== before.state) listener(state);
    });
  }

  /** Rejects with the reason if Bluetooth cannot be used. */
  async ready(mayPrompt: boolean): Promise<BleManager> {
    const { manager } = this;
    const state = (await hasBluetoothPermission(mayPrompt)) ? await this.settledState() : "denied";
    if (state !== "on") throw new LinkError(state);
    return manager;
  }

  private async settledState(): Promise<RadioState> {
    return (
      this.store.getState().state ??
      new Promise((resolve) => {
        const stop = this.store.subscribe(({ state }) => {
          if (!state) return;
          stop();
          resolve(state);
        });
      })
    );
  }
}
