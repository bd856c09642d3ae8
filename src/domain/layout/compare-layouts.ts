import { dequal } from "dequal/lite";
import type { Layout, LayoutButton, LayoutChange } from "./layout";

function byId(layout: Layout): Map<string, Omit<LayoutButton, "order">> {
  return new Map(layout.buttons.map(({ order: _, ...button }) => [button.id, button]));
}

export function compareLayouts(before: Layout, after: Layout): LayoutChange {
  const [was, is] = [byId(before), byId(after)];
  const kept = [...is.keys()].filter((id) => was.has(id));
  const keptAsOrdered = [...was.keys()].filter((id) => is.has(id));
  return {
    version: after.version,
    added: is.size - kept.length,
    removed: was.size - kept.length,
    changed: kept.filter((id) => !dequal(was.get(id), is.get(id))).length,
    rearranged:
      before.columns !== after.columns ||
      before.weigh !== after.weigh ||
      !dequal(kept, keptAsOrdered),
  };
}
