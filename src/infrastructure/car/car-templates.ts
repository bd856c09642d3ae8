import {
  type AutoImage,
  type GridButton,
  GridTemplate,
  type HeaderActions,
  ListTemplate,
  MessageTemplate,
  type Section,
  type TextButton,
} from "@iternio/react-native-auto-play";
import type {
  CarIcon,
  CarItem,
  CarScreen,
  CarScreenListener,
  CarScreenUpdate,
} from "../../domain/ports/car-display";

interface BuiltTemplate {
  present(): Promise<void>;
  update: CarScreenUpdate;
}

function imageOf({ codePoint, colour, background }: CarIcon): AutoImage {
  return {
    type: "glyph",
    codepoint: codePoint,
    color: colour,
    backgroundColor: background,
    fontScale: 0.7,
  };
}

function headerOf(
  { tool }: CarScreen,
  isRoot: boolean,
  { onPress, onBack }: CarScreenListener,
): HeaderActions<unknown> {
  const back = { type: "back", onPress: onBack } as const;
  const button =
    tool &&
    ({ type: "image", image: imageOf(tool.icon), onPress: () => onPress(tool.press) } as const);
  return {
    android: {
      startHeaderAction: isRoot ? { type: "appIcon" } : back,
      endHeaderActions: button && [button],
    },
    // With CarPlay's own back button, the library never says that the screen has gone.
    ios: {
      backButton: isRoot ? undefined : back,
      trailingNavigationBarButtons: button && [button],
    },
  };
}

function buildAlert(
  { title, items }: CarScreen,
  { onPress, onGone }: CarScreenListener,
): BuiltTemplate {
  const [first, second] = items.map(
    ({ title: label, press = "" }): TextButton => ({
      type: "text",
      title: label,
      onPress: () => onPress(press),
    }),
  );
  const buttons: [TextButton] | [TextButton, TextButton] | undefined =
    first && (second ? [first, second] : [first]);
  const template = new MessageTemplate({
    message: { text: title },
    actions: { android: buttons, ios: buttons },
    onPopped: onGone,
  });
  // An alert has no icon or detail text that could change.
  return { present: () => template.push(), update: async () => {} };
}

export function buildTemplate(
  screen: CarScreen,
  isRoot: boolean,
  listener: CarScreenListener,
): BuiltTemplate {
  if (screen.kind === "alert") return buildAlert(screen, listener);

  const common = {
    title: { text: screen.title },
    headerActions: headerOf(screen, isRoot, listener),
    onPopped: listener.onGone,
  };
  const cell = ({ title, icon, press = "" }: CarItem): GridButton<unknown> => ({
    title: { text: title },
    image: imageOf(icon),
    onPress: () => listener.onPress(press),
  });
  // Never toggle rows: they flip by themselves, whatever the unit does.
  const section = ({ items }: CarScreen): Section<unknown> => ({
    type: "default",
    items: items.map((item) => ({
      ...cell(item),
      type: item.press ? "default" : "text",
      detailedText: item.detail ? { text: item.detail } : undefined,
    })),
  });

  const template =
    screen.kind === "grid"
      ? new GridTemplate({ ...common, buttons: screen.items.map(cell) })
      : new ListTemplate({ ...common, sections: section(screen) });
  return {
    present: () => (isRoot ? template.setRootTemplate() : template.push()),
    update: (next) =>
      template instanceof GridTemplate
        ? template.updateGrid(next.items.map(cell))
        : template.updateSections(section(next)),
  };
}
