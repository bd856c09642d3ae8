import { useEffect, useState } from "react";
import { TimerScope } from "../../domain/time/timers";
import { useApp } from "../../hooks/app-context";

const READ_EVERY_MS = 2000;

export function usePhonePercent(): number | null {
  const { device, scheduler } = useApp();
  const [percent, setPercent] = useState<number | null>(null);
  useEffect(() => {
    const timers = new TimerScope(scheduler);
    const read = async (): Promise<void> => {
      setPercent(await device.battery.percent());
      timers.after(READ_EVERY_MS, read);
    };
    void read();
    return () => timers.dispose();
  }, [device, scheduler]);
  return percent;
}
