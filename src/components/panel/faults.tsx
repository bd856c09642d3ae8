import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useApp } from "../../hooks/app-context";
import { faultMessage } from "./panel-messages";
import { PinnedMessage } from "./pinned-message";

/** While `frozen` it stays as it is, because a change would move the grid under a held finger. */
export function FaultBanner({ frozen }: { frozen: boolean }): ReactNode {
  const { t } = useTranslation();
  const { panel, controls } = useApp();
  const resolved = useStore(panel.store);
  const message = useStore(
    controls.store,
    useShallow((entries) => faultMessage(t, resolved, entries)),
  );
  const [shown, setShown] = useState(message);
  if (!frozen && shown !== message) setShown(message);
  return shown && <PinnedMessage side="above" {...shown} />;
}
