import type { Page } from "@playwright/test";

export const ROW_SELECTORS = {
  item: '[role="checkbox"]',
  list: '[aria-label^="List "][aria-label*="bought"]',
  purchase: '[aria-label^="Edit "]',
};

type Fiber = {
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  flags: number;
  memoizedProps: { item?: unknown; onBoughtChange?: unknown } | null;
};

declare global {
  var itemRowRenders: { changed: number; unchanged: number };
}

/**
 * Counts ItemRow re-renders in `itemRowRenders`, through the hook that React offers its DevTools.
 */
export async function installRenderCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    globalThis.itemRowRenders = { changed: 0, unchanged: 0 };

    function visitFiber({ memoizedProps: props, alternate, flags, child }: Fiber): void {
      if (props?.onBoughtChange && alternate && flags & PERFORMED_WORK_FLAG) {
        const isUnchanged =
          JSON.stringify(props.item) === JSON.stringify(alternate.memoizedProps?.item);
        globalThis.itemRowRenders[isUnchanged ? "unchanged" : "changed"]++;
      }
      if (child === alternate?.child) return;
      for (let fiber = child; fiber; fiber = fiber.sibling) visitFiber(fiber);
    }

    Object.assign(globalThis, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
          visitFiber(root.current),
      },
    });
  });
}

export async function countRowRenders(
  page: Page,
  performAction: () => Promise<unknown>,
): Promise<typeof itemRowRenders> {
  await page.waitForTimeout(1000);
  await page.evaluate(() => Object.assign(globalThis.itemRowRenders, { changed: 0, unchanged: 0 }));
  await performAction();
  await page.waitForTimeout(1500);
  return page.evaluate(() => globalThis.itemRowRenders);
}

type ScrollResult = { maxMountedRowCount: number; scrolledDistance: number };

/**
 * Scrolls a list in steps of `stepDistance` until it has stopped growing, and counts mounted rows.
 */
export async function scrollThroughRows(
  page: Page,
  rowSelector: string,
  stepDistance = 700,
): Promise<ScrollResult> {
  return page
    .locator(rowSelector)
    .first()
    .evaluate(
      async (firstRow, { selector, distance }) => {
        let scroller: Element = firstRow;
        while (getComputedStyle(scroller).overflowY !== "auto" && scroller.parentElement)
          scroller = scroller.parentElement;

        let maxMountedRowCount = 0;
        let lastMoveTime = performance.now();
        while (performance.now() - lastMoveTime < 3000) {
          const previousOffset = scroller.scrollTop;
          scroller.scrollTop += distance;
          await new Promise((resolve) => setTimeout(resolve, 30));
          if (scroller.scrollTop > previousOffset) lastMoveTime = performance.now();
          maxMountedRowCount = Math.max(
            maxMountedRowCount,
            scroller.querySelectorAll(selector).length,
          );
        }
        return { maxMountedRowCount, scrolledDistance: scroller.scrollTop };
      },
      { selector: rowSelector, distance: stepDistance },
    );
}
