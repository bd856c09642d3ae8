import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "../../design-system/overlay/overlays";
import { isRunning } from "../../domain/firmware/firmware-job";
import { isEngaged } from "../../domain/link/link-status";
import type { Unit } from "../../domain/units/unit";
import { useApp } from "../../hooks/app-context";
import { askQuestion } from "../shared/question-sheet";

interface UnitActions {
  open(unitId: string, then: () => void): void;
  forget(unit: Unit, then?: () => void): void;
  showOptions(unit: Unit): void;
}

/** What can be done to a unit, with the questions that must come first. */
export function useUnitActions(): UnitActions {
  const { t } = useTranslation();
  const { link, garage, firmware, units } = useApp();
  const overlays = useOverlays();

  return useMemo(() => {
    const mindingUpdate = (endsTheLink: boolean, action: () => void): void => {
      if (!endsTheLink || !isRunning(firmware.store.getState())) {
        action();
        return;
      }
      askQuestion(overlays, {
        title: t("devices.leaveUpdate"),
        body: t("devices.leaveUpdateBody", { name: units.find(link.unitId)?.name ?? "" }),
        answers: [
          { label: t("devices.leaveUpdateConfirm"), weight: "destructive", onPress: action },
        ],
      });
    };

    const open: UnitActions["open"] = (unitId, then) =>
      mindingUpdate(unitId !== link.unitId, () => {
        garage.open(unitId);
        then();
      });

    const forget: UnitActions["forget"] = ({ id, name }, then) => {
      const onPress = (): void =>
        mindingUpdate(id === link.unitId, () => {
          then?.();
          garage.forget(id);
        });
      askQuestion(overlays, {
        title: t("devices.forgetQuestion", { name }),
        body: t("devices.forgetBody"),
        answers: [{ label: t("devices.forgetConfirm"), weight: "destructive", onPress }],
      });
    };

    const showOptions: UnitActions["showOptions"] = (unit) => {
      const isHeld = unit.id === link.unitId && isEngaged(link.status);
      const disconnect = {
        label: t("devices.disconnect"),
        onPress: () => mindingUpdate(true, () => link.disconnect()),
      };
      askQuestion(overlays, {
        title: unit.name,
        body: `${t(`devices.kinds.${unit.kind}`)} · ${unit.serial}`,
        answers: [
          ...(isHeld ? [disconnect] : []),
          { label: t("devices.forget"), weight: "destructive", onPress: () => forget(unit) },
        ],
      });
    };

    return { open, forget, showOptions };
  }, [t, link, garage, firmware, units, overlays]);
}
