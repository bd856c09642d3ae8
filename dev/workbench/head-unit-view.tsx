import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import { Line, Rest } from "../../src/design-system/atoms/line";
import { RoundButton } from "../../src/design-system/atoms/round-button";
import { Surface } from "../../src/design-system/atoms/surface";
import { Touchable } from "../../src/design-system/atoms/touchable";
import { Txt } from "../../src/design-system/atoms/txt";
import { Callout } from "../../src/design-system/molecules/callout";
import { ChoiceRow } from "../../src/design-system/molecules/choice-row";
import { RADIUS, SIZE, SPACE } from "../../src/design-system/tokens/measures";
import type { CarIcon, CarItem, CarScreen } from "../../src/domain/ports/car-display";
import { BenchButton } from "./parts";
import type { World } from "./world";

const PLATFORM_NAMES = { none: "None", carPlay: "CarPlay", androidAuto: "Android Auto" } as const;

function CarGlyph({ codePoint, colour, background }: CarIcon): ReactNode {
  return (
    <Text aria-hidden style={[styles.glyph, { color: colour, backgroundColor: background }]}>
      {String.fromCodePoint(codePoint)}
    </Text>
  );
}

interface CarItemViewProps {
  item: CarItem;
  kind: CarScreen["kind"];
  columns: number;
  onPress(): void;
}

function CarItemView({ item, kind, columns, onPress }: CarItemViewProps): ReactNode {
  if (kind === "alert") return <BenchButton label={item.title} onPress={onPress} />;
  if (kind === "grid") {
    return (
      <Touchable onPress={onPress} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <CarGlyph {...item.icon} />
        <Txt kind="label" size={13} style={{ textAlign: "center" }}>
          {item.title}
        </Txt>
      </Touchable>
    );
  }
  return (
    <Touchable disabled={!item.press} onPress={onPress} style={{ width: "100%" }}>
      <Line>
        <CarGlyph {...item.icon} />
        <Rest>
          <Txt kind="strong">{item.title}</Txt>
          {item.detail && <Txt tone="muted">{item.detail}</Txt>}
        </Rest>
      </Line>
    </Touchable>
  );
}

export function HeadUnitView({ world: { car } }: { world: World }): ReactNode {
  const { platform, stack, violation } = useStore(car.store);
  const screen = car.top;
  const isAlert = screen?.kind === "alert";
  return (
    <>
      <ChoiceRow
        title="Head unit"
        choices={["none", "carPlay", "androidAuto"] as const}
        chosen={platform ?? "none"}
        labelOf={(choice) => PLATFORM_NAMES[choice]}
        onChoose={(choice) => car.plugIn(choice === "none" ? null : choice)}
      />
      {violation && (
        <Callout
          glyph="alert"
          mood="danger"
          title="The app broke a platform limit"
          body={violation}
        />
      )}
      <Surface testID="head-unit" style={styles.display}>
        {!screen && <Txt tone="muted">Choose a head unit to plug the phone into a car.</Txt>}
        <Line>
          {stack.length > 1 && !isAlert && (
            <RoundButton glyph="chevron-left" label="Previous screen" onPress={() => car.back()} />
          )}
          <Rest>
            <Txt kind="heading">{screen?.title}</Txt>
          </Rest>
          {screen?.tool && (
            <Touchable aria-label="As a list" onPress={() => car.press(screen.tool?.press)}>
              <CarGlyph {...screen.tool.icon} />
            </Touchable>
          )}
        </Line>
        <View style={[styles.items, isAlert && { columnGap: SPACE.gap }]}>
          {screen?.items.map((item) => (
            <CarItemView
              key={item.press ?? item.title}
              item={item}
              kind={screen.kind}
              columns={platform === "carPlay" ? 4 : 3}
              onPress={() => car.press(item.press)}
            />
          ))}
        </View>
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({
  display: { minHeight: 270 },
  items: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.gap },
  cell: { alignItems: "center", gap: SPACE.tight, padding: SPACE.hair },
  glyph: {
    fontFamily: "AuxhandIcons",
    fontSize: 30,
    width: SIZE.target,
    lineHeight: SIZE.target,
    textAlign: "center",
    borderRadius: RADIUS.chip,
  },
});
