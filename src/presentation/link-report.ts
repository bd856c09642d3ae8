import type { TFunction } from "i18next";
import type { LinkHistory, LogEntry } from "../domain/link/link-log";
import type { LinkStatus } from "../domain/link/link-status";
import type { Unit } from "../domain/units/unit";

export interface Fact {
  label: string;
  value: string;
}

export function unitFacts(t: TFunction, unit: Unit): Fact[] {
  return [
    { label: t("link.info.name"), value: unit.name },
    { label: t("link.info.serial"), value: unit.serial },
    { label: t("link.info.id"), value: unit.id },
    { label: t("link.info.firmware"), value: unit.firmwareVersion },
    { label: t("link.info.layout"), value: String(unit.layoutVersion ?? t("common.unknown")) },
  ];
}

export function linkFacts(
  t: TFunction,
  unit: Unit,
  status: LinkStatus,
  { lastError }: LinkHistory,
): Fact[] {
  const measure = (
    key: "devices.dbm" | "common.volts" | "link.info.milliseconds",
    value: number | null,
  ): string => (value === null ? t("common.unknown") : t(key, { value }));
  const error =
    lastError &&
    `${t(`link.problems.${lastError.problem}.title`)} · ${t("common.time", { value: new Date(lastError.at) })}`;
  return [
    { label: t("link.info.state"), value: t(`link.phases.${status.phase}`) },
    { label: t("link.info.rssi"), value: measure("devices.dbm", unit.lastRssi) },
    { label: t("link.info.mtu"), value: String(unit.mtu) },
    { label: t("link.info.roundTrip"), value: measure("link.info.milliseconds", unit.roundTripMs) },
    { label: t("link.info.volts"), value: measure("common.volts", unit.volts) },
    { label: t("link.info.lastError"), value: error ?? t("link.info.none") },
  ];
}

export function logEntryWords(
  t: TFunction,
  { at, event, detail, count }: LogEntry,
): { title: string; detail: string } {
  return {
    title: t(`link.events.${event}`) + (count > 1 ? ` × ${count}` : ""),
    detail: [t("common.time", { value: new Date(at) }), detail].filter(Boolean).join(" · "),
  };
}

/** All of Connection Information as plain text, for the clipboard or a mail. */
export function linkReport(
  t: TFunction,
  unit: Unit,
  status: LinkStatus,
  history: LinkHistory,
): string {
  const facts = [...unitFacts(t, unit), ...linkFacts(t, unit, status, history)];
  const events = history.entries.map((entry) => logEntryWords(t, entry));
  return [
    ...facts.map(({ label, value }) => `${label}: ${value}`),
    "",
    ...events.map(({ title, detail }) => `${title} (${detail})`),
  ].join("\n");
}
