import { type ReactNode, useEffect, useState } from "react";
import { Surface } from "../../src/design-system/atoms/surface";
import { Txt } from "../../src/design-system/atoms/txt";
import type { SimulatedUnit } from "../simulation/simulated-unit";
import type { WireMessage } from "../simulation/unit-framing";

const LINES_KEPT = 14;
const SHOW_EVERY_MS = 250;
/** Only the newest of each is kept, or they would push every command out of sight. */
const ROUTINE = ["status", "weigh", "hold", "chunk"];

interface PacketLine {
  id: number;
  kind: string;
  fromApp: boolean;
  text: string;
}

export function PacketLog({ unit }: { unit: SimulatedUnit }): ReactNode {
  const [shown, setShown] = useState<readonly PacketLine[]>([]);

  useEffect(() => {
    let lines: readonly PacketLine[] = [];
    let count = 0;
    const add = (kind: string, fromApp: boolean, text: string): void => {
      const kept = lines.filter((line) => line.kind !== kind || !ROUTINE.includes(kind));
      lines = [{ id: ++count, kind, fromApp, text }, ...kept].slice(0, LINES_KEPT);
    };
    const onReceived = (message: WireMessage): void =>
      add(String(message.op), true, JSON.stringify(message));
    const onSent = (message: WireMessage): void =>
      add(String(message.t), false, JSON.stringify(message));
    const onChunk = (offset: number, wanted: number): void =>
      add("chunk", true, `firmware at ${offset}; the unit wants ${wanted}`);

    unit.traffic.on("received", onReceived).on("sent", onSent).on("chunk", onChunk);
    const timer = setInterval(() => setShown(lines), SHOW_EVERY_MS);
    return () => {
      unit.traffic.off("received", onReceived).off("sent", onSent).off("chunk", onChunk);
      clearInterval(timer);
    };
  }, [unit]);

  return (
    <Surface testID="packets">
      <Txt kind="section" tone="muted">
        Packets, newest first
      </Txt>
      {shown.length === 0 && <Txt tone="muted">None yet. Connect to a vehicle in the app.</Txt>}
      {shown.map(({ id, fromApp, text }) => (
        <Txt
          key={id}
          kind="reading"
          size={11}
          tone={fromApp ? "caution" : "muted"}
          numberOfLines={3}
          selectable
        >
          {`${fromApp ? "→" : "←"}\u00a0${text}`}
        </Txt>
      ))}
    </Surface>
  );
}
