/** In-memory interface state that is shared between screens. */
import { create } from "zustand";
import type { ListStatus } from "@/lib/domain/entities";
import type { Granularity } from "@/lib/domain/periods";

type SpendingState = {
  granularity: Granularity;
  /** Null follows the current day. */
  anchorDate: Date | null;
  selectedBarIndex: number | null;
};

export const useSetupStore = create<{ currencyCode: string | null }>(() => ({
  currencyCode: null,
}));

export const useHomeStore = create<{ listStatus: ListStatus }>(() => ({ listStatus: "active" }));

export const useSpendingStore = create<SpendingState>(() => ({
  granularity: "day",
  anchorDate: null,
  selectedBarIndex: null,
}));

/** Unsent quick-add text by list ID, so that leaving a list does not lose it. */
export const useQuickAddStore = create<Record<string, string>>(() => ({}));

export function selectSetupCurrency(currencyCode: string): void {
  useSetupStore.setState({ currencyCode });
}

export function selectListStatus(listStatus: ListStatus): void {
  useHomeStore.setState({ listStatus });
}

export function selectSpendingPeriod(
  period: Partial<Omit<SpendingState, "selectedBarIndex">>,
): void {
  useSpendingStore.setState({ ...period, selectedBarIndex: null });
}

export function selectSpendingBar(selectedBarIndex: number | null): void {
  useSpendingStore.setState({ selectedBarIndex });
}

export function resetUiStores(): void {
  useSetupStore.setState(useSetupStore.getInitialState());
  useHomeStore.setState(useHomeStore.getInitialState());
  useQuickAddStore.setState({}, true);
  useSpendingStore.setState(useSpendingStore.getInitialState());
}
