/** What currently covers the screen, so that toasts and screen readers can avoid it. */
import { useEffect, useId } from "react";
import { create } from "zustand";

type OverlayState = { openModalIds: string[]; bottomBarHeight: number };

const useOverlayStore = create<OverlayState>(() => ({ openModalIds: [], bottomBarHeight: 0 }));
const setOverlayState = useOverlayStore.setState;

export function useIsModalOpen(): boolean {
  return useOverlayStore((state) => state.openModalIds.length > 0);
}

export function useBottomBarHeight(): number {
  return useOverlayStore((state) => state.bottomBarHeight);
}

/**
 * Counts the caller as an open modal while it is mounted. Returns whether a later one covers it.
 */
export function useRegisterModal(): boolean {
  const modalId = useId();
  useEffect(() => {
    setOverlayState((state) => ({ openModalIds: [...state.openModalIds, modalId] }));
    return () =>
      setOverlayState((state) => ({
        openModalIds: state.openModalIds.filter((id) => id !== modalId),
      }));
  }, [modalId]);
  return useOverlayStore((state) => state.openModalIds.slice(0, -1).includes(modalId));
}

/**
 * Adds and subtracts `height`, so the order in which two screens gain and lose focus is irrelevant.
 */
export function useRegisterBottomBar(height: number): void {
  useEffect(() => {
    setOverlayState((state) => ({ bottomBarHeight: state.bottomBarHeight + height }));
    return () => setOverlayState((state) => ({ bottomBarHeight: state.bottomBarHeight - height }));
  }, [height]);
}
