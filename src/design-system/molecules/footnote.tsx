import type { ReactNode } from "react";
import { Txt } from "../atoms/txt";
import { SPACE } from "../tokens/measures";

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Txt kind="reading" tone="muted" style={{ textAlign: "center", paddingVertical: SPACE.tight }}>
      {children}
    </Txt>
  );
}
