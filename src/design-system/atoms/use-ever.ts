import { useState } from "react";

/** Whether the condition holds or ever has. A fill that has never shown need not be built. */
export function useEver(condition: boolean): boolean {
  const [ever, setEver] = useState(condition);
  if (condition && !ever) setEver(true);
  return ever;
}
