import { getBatteryLevelAsync } from "expo-battery";
import type { PhoneBattery } from "../../domain/ports/phone-battery";

const UNKNOWN_LEVEL = -1;

export const deviceBattery: PhoneBattery = {
  async percent() {
    const level = await getBatteryLevelAsync().catch(() => UNKNOWN_LEVEL);
    return level < 0 ? null : Math.round(level * 100);
  },
};
