/**
 * A browser ends a long press with a click, on the pressed row or on the scrim of the menu that the
 * press opened. A phone cancels that touch, so the preview drops a click when a modal opened during it.
 */
export function suppressStrayClicks(): void {
  const countModals = (): number => document.querySelectorAll('[role="dialog"]').length;
  let modalCountAtPress = 0;

  function recordPress(): void {
    modalCountAtPress = countModals();
  }

  function filterClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && countModals() > modalCountAtPress) event.stopPropagation();
  }

  document.addEventListener("pointerdown", recordPress, { capture: true });
  document.addEventListener("click", filterClick, { capture: true });
}
