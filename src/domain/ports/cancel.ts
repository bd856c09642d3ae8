/** Ends a subscription, timer or claim. Calling it again does nothing. */
export type Cancel = () => void;

export function cancelAll(...cancels: Cancel[]): Cancel {
  return () => {
    for (const cancel of cancels) cancel();
  };
}
