import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../design-system/molecules/switch-row";
import { useUnitPart } from "../../hooks/selectors";

export function DetailsSwitch({
  on,
  onChange,
}: {
  on: boolean;
  onChange(on: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  const hasUnit = useUnitPart(() => true) ?? false;
  return (
    <SwitchRow
      glyph="bluetooth"
      title={t("feedback.addDetails")}
      detail={t(hasUnit ? "feedback.detailsHint" : "settings.needsUnit")}
      disabled={!hasUnit}
      on={on && hasUnit}
      onChange={onChange}
    />
  );
}
