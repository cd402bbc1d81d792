/** Stands in for `DoubleTapGuard`: a browser sends `click` even when a view captures the touch. */
export function ignoreRetargetedClicks(): void {
  let previousTarget: EventTarget | null = null;
  addEventListener(
    'click',
    (event) => {
      if (event.detail === 2 && event.target !== previousTarget) event.stopPropagation();
      previousTarget = event.target;
    },
    { capture: true },
  );
}
