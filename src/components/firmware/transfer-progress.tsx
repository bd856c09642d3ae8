import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Bar } from "../../design-system/atoms/bar";
import { Figure } from "../../design-system/atoms/figure";
import { Line } from "../../design-system/atoms/line";
import { Surface } from "../../design-system/atoms/surface";
import { Txt } from "../../design-system/atoms/txt";
import { useLook } from "../../design-system/theme/theme";
import { useApp } from "../../hooks/app-context";
import { kilobytes } from "./update-view";

const MINUTES_FROM_SECONDS = 100;

/** The only part of the screen that follows the bytes. */
export function TransferProgress(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const job = useStore(useApp().firmware.store);
  if (job.state === "idle") return null;

  const share = job.bytesSent / job.fileSize;
  const percent = Math.floor(share * 100);
  const bytesPerSecond = job.state === "transferring" ? job.bytesPerSecond : null;
  const pace = (rate: number): string => {
    const seconds = Math.ceil((job.fileSize - job.bytesSent) / rate);
    const speed = rate / 1000;
    return seconds < MINUTES_FROM_SECONDS
      ? t("firmware.secondsLeft", { speed, count: seconds })
      : t("firmware.minutesLeft", { speed, count: Math.round(seconds / 60) });
  };

  return (
    <Surface>
      <Figure kind="hero" value={String(percent)} unit={t("common.percentSign")} />
      <Bar
        accessible
        role="progressbar"
        aria-label={t("firmware.steps.transfer")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        share={share}
        fill={colours.brand}
        height={28}
      />
      <Line spread>
        <Txt kind="reading" tone="muted">
          {t("firmware.sent", { sent: kilobytes(job.bytesSent), size: kilobytes(job.fileSize) })}
        </Txt>
        {bytesPerSecond ? (
          <Txt kind="reading" tone="muted">
            {pace(bytesPerSecond)}
          </Txt>
        ) : null}
      </Line>
    </Surface>
  );
}
