import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Line, Rest } from "../../design-system/atoms/line";
import { RoundButton } from "../../design-system/atoms/round-button";
import { Txt } from "../../design-system/atoms/txt";
import { useOverlays } from "../../design-system/overlay/overlays";

/** For a sheet so tall that there is hardly anything behind it to tap. */
export function SheetTitle({ children }: { children: string }): ReactNode {
  const { t } = useTranslation();
  const { closeSheet } = useOverlays();
  return (
    <Line>
      <Rest>
        <Txt kind="heading" role="heading" aria-level={2}>
          {children}
        </Txt>
      </Rest>
      <RoundButton glyph="close" label={t("common.cancel")} onPress={closeSheet} />
    </Line>
  );
}
