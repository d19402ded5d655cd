/** What currently covers the screen, so that toasts and screen readers can avoid it. */
import { useEffect } from "react";
import { create } from "zustand";

const useOverlayStore = create(() => ({ openModalCount: 0, bottomBarHeight: 0 }));

export function useIsModalOpen(): boolean {
  return useOverlayStore((state) => state.openModalCount > 0);
}

export function useBottomBarHeight(): number {
  return useOverlayStore((state) => state.bottomBarHeight);
}

/** Adds `amount` to `field` while the caller is mounted. Addition makes the effect order irrelevant. */
export function useRegisterOverlay(
  field: "openModalCount" | "bottomBarHeight",
  amount: number,
): void {
  useEffect(() => {
    useOverlayStore.setState((state) => ({ [field]: state[field] + amount }));
    return () => useOverlayStore.setState((state) => ({ [field]: state[field] - amount }));
  }, [field, amount]);
}
