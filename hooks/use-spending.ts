import { getPeriodRange, type Period } from "@/lib/domain/periods";
import type { Purchase, PurchaseScope } from "@/lib/domain/spending";
import {
  loadSpendingOverview,
  loadSpendingReport,
  type SpendingOverview,
  type SpendingReport,
} from "@/lib/domain/spending-report";
import { useSpendingStore } from "./ui-stores";
import { type PagedReadState, type ReadState, useDataQuery, usePagedQuery } from "./use-data-query";

export function useSelectedPeriod(today: Date): Period {
  const granularity = useSpendingStore((state) => state.granularity);
  const anchorDate = useSpendingStore((state) => state.anchorDate);
  return { granularity, anchorDate: anchorDate ?? today };
}

/**
 * Keeps the previous period's report while the next one loads, so the bars animate between them.
 */
export function useSpendingReport(period: Period, today: Date): ReadState<SpendingReport> {
  return useDataQuery(
    ["spendingReport", getPeriodRange(period), today],
    (repository) => loadSpendingReport(repository, period, today),
    {
      keepsPreviousData: true,
    },
  );
}

export function useSpendingOverview(today: Date): ReadState<SpendingOverview> {
  return useDataQuery(["spendingOverview", today], (repository) =>
    loadSpendingOverview(repository, today),
  );
}

export function usePurchases(period: Period, scope: PurchaseScope): PagedReadState<Purchase> {
  const filter = { range: getPeriodRange(period), scope };
  return usePagedQuery(["purchases", filter], (repository, cursor) =>
    repository.getPurchases(filter, cursor),
  );
}
