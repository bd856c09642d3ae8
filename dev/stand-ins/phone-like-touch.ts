function isWithin({ target }: Event, matches: (style: CSSStyleDeclaration) => boolean): boolean {
  for (let node = target instanceof Element ? target : null; node; node = node.parentElement) {
    if (matches(getComputedStyle(node))) return true;
  }
  return false;
}

/** Two ways in which a browser treats a finger that a phone does not. */
export function makeTouchPhoneLike(): void {
  const preventWithin = (type: "touchmove" | "touchend", touchActions: readonly string[]): void =>
    document.addEventListener(
      type,
      (event) => {
        if (
          event.cancelable &&
          isWithin(event, ({ touchAction }) => touchActions.includes(touchAction))
        )
          event.preventDefault();
      },
      { passive: false },
    );

  // It decides at the first contact whether a touch may scroll, and ignores a later lock.
  preventWithin("touchmove", ["none"]);
  // It follows a gesture's tap with a click on whatever that tap has just opened.
  preventWithin("touchend", ["none", "pan-y"]);
}
