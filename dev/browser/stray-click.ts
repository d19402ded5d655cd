/**
 * After a long touch, a browser clicks whatever is under the finger, such as the scrim of the menu
 * that the touch opened. A phone delivers a touch only to the view in which it started.
 */
export function suppressStrayClicks(): void {
  let touchedNode: Node | null = null;
  document.addEventListener(
    "pointerdown",
    (event) => {
      touchedNode = event.pointerType === "touch" ? (event.target as Node) : null;
    },
    { capture: true },
  );
  document.addEventListener(
    "click",
    (event) => {
      const clickedNode = event.target as Node;
      const isStray =
        touchedNode && !clickedNode.contains(touchedNode) && !touchedNode.contains(clickedNode);
      touchedNode = null;
      if (isStray) event.stopPropagation();
    },
    { capture: true },
  );
}
