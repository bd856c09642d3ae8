import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { Glyph } from "../../design-system/atoms/glyph";
import { RoundButton } from "../../design-system/atoms/round-button";
import { Txt } from "../../design-system/atoms/txt";
import { ListRow, type ListRowProps } from "../../design-system/molecules/list-row";
import { useIsCramped } from "../../design-system/theme/frame";
import { useLook } from "../../design-system/theme/theme";
import { BUTTON_COLOURS } from "../../domain/layout/colours";
import { isEngaged } from "../../domain/link/link-status";
import type { Sighting } from "../../domain/ports/unit-link";
import { serialTailOf, type Unit } from "../../domain/units/unit";
import { useApp } from "../../hooks/app-context";
import { useAtPresent } from "../../hooks/use-at-present";
import { ageWords } from "../../presentation/age-words";

const STRONG_DBM = -65;
const FAIR_DBM = -80;
const EMBLEMS = {
  gateway: { glyph: "router-wireless", fill: BUTTON_COLOURS.amber },
  controlUnit: { glyph: "chip", fill: BUTTON_COLOURS.teal },
} as const;

function SignalRow({ rssi, detail, ...row }: ListRowProps & { rssi: number | null }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const cramped = useIsCramped();
  if (rssi === null) return <ListRow detail={detail} {...row} />;
  const dbm = t("devices.dbm", { value: rssi });
  if (cramped) return <ListRow detail={`${detail}\n${dbm}`} {...row} />;

  const bars = rssi >= STRONG_DBM ? 3 : rssi >= FAIR_DBM ? 2 : 1;
  const signal = (
    <View style={{ alignItems: "flex-end" }}>
      <Glyph name={`signal-cellular-${bars}`} colour={colours.ink} />
      <Txt kind="reading" tone="muted">
        {dbm}
      </Txt>
    </View>
  );
  return <ListRow detail={detail} trailing={signal} {...row} />;
}

interface SavedRowProps {
  unit: Unit;
  onOpen(unitId: string): void;
  onOptions(unit: Unit): void;
}

export const SavedRow = memo(function SavedRow({
  unit,
  onOpen,
  onOptions,
}: SavedRowProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useLook();
  const phase = useStore(useApp().link.store, ({ unitId, status }) =>
    unitId === unit.id && isEngaged(status) ? status.phase : null,
  );
  const age = useAtPresent((now) => ageWords(t, now - unit.lastSeenAt, "minutes"));
  const presence = phase ? t(`link.phases.${phase}`) : t("devices.seen", { age });
  return (
    <SignalRow
      {...EMBLEMS[unit.kind]}
      ink={colours.onBrand}
      title={unit.name}
      detail={`${t(`devices.kinds.${unit.kind}`)} · ${serialTailOf(unit)}\n${presence}`}
      rssi={unit.lastRssi}
      onPress={() => onOpen(unit.id)}
      aside={
        <RoundButton
          glyph="dots-vertical"
          label={t("devices.options", { name: unit.name })}
          onPress={() => onOptions(unit)}
        />
      }
    />
  );
});

export const NearbyRow = memo(function NearbyRow({
  id,
  name,
  serialTail,
  rssi,
  onOpen,
}: Sighting & Pick<SavedRowProps, "onOpen">): ReactNode {
  const { t } = useTranslation();
  return (
    <SignalRow
      glyph="bluetooth"
      title={name ?? t("devices.unnamed")}
      detail={serialTail ? t("devices.endsIn", { tail: serialTail }) : id}
      rssi={rssi}
      onPress={() => onOpen(id)}
    />
  );
});
