import type { ReactNode } from "react";
import { Txt } from "../atoms/txt";
import { SPACE } from "../tokens/measures";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Txt
      kind="section"
      tone="muted"
      role="heading"
      aria-level={2}
      style={{ marginTop: SPACE.tight }}
    >
      {children}
    </Txt>
  );
}
