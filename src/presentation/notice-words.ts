import type { TFunction } from "i18next";
import type { Notice } from "../domain/notices";
import type { Fault } from "../domain/protocol/channel";
import { layoutChangeWords, layoutProblemWords } from "./layout-words";

interface NoticeWords {
  title: string;
  detail: string;
  failure?: boolean;
}

export function faultMeaning(t: TFunction, fault: Exclude<Fault, "none">): string {
  return `${t(`panel.faults.${fault}.name`)}. ${t(`panel.faults.${fault}.meaning`)}`;
}

export function noticeWords(t: TFunction, notice: Notice): NoticeWords {
  const failure = (title: string, detail: string): NoticeWords => ({
    title,
    detail,
    failure: true,
  });
  switch (notice.kind) {
    case "no-response":
      return failure(t("panel.noResponse"), notice.labels.join(", "));
    case "refused": {
      const { label, fault } = notice;
      const reason = fault === "none" ? t("panel.refusedPlainly") : faultMeaning(t, fault);
      return failure(t("panel.refused", { label }), reason);
    }
    case "rejected":
      return failure(
        t("panel.refused", { label: notice.label }),
        t(`link.refusals.${notice.code}`),
      );
    case "layout-loaded":
      return layoutChangeWords(t, notice.change);
    case "layout-failed": {
      const { title, body } = layoutProblemWords(t, notice.problem);
      return failure(title, `${body} ${t("layout.cacheKept")}`);
    }
    case "firmware-ended":
      return notice.installed
        ? { title: t("firmware.done", { version: notice.version }), detail: t("firmware.doneBody") }
        : failure(t("firmware.failed"), t("firmware.failedHint"));
    default:
      return failure(
        t(`settings.storage.${notice.kind}.title`),
        t(`settings.storage.${notice.kind}.body`),
      );
  }
}
