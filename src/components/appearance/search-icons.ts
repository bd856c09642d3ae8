import type { TFunction } from "i18next";
import { type ButtonIcon, ICON_GROUPS, type IconGroup } from "../../domain/layout/icons";

function folded(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Matches every word typed against an icon's name, its group and its name in layouts. */
export function searchIcons(
  t: TFunction,
  query: string,
): Array<{ group: IconGroup; icons: ButtonIcon[] }> {
  // "Pumps" finds the pump, and "heating" the heater.
  const words = folded(query)
    .split(/\s+/)
    .map((word) => word.replace(/(...)(s|ing)$/, "$1"));
  return (Object.keys(ICON_GROUPS) as IconGroup[])
    .map((group) => ({
      group,
      icons: ICON_GROUPS[group].filter((icon) => {
        const names = folded(`${icon} ${t(`icons.names.${icon}`)} ${t(`icons.groups.${group}`)}`);
        return words.every((word) => names.includes(word));
      }),
    }))
    .filter(({ icons }) => icons.length > 0);
}
