import { router, useLocalSearchParams } from "expo-router";
import * as z from "zod/mini";
import { GRANULARITIES, type Granularity, type Period } from "@/lib/domain/periods";
import { PURCHASE_SCOPES, type PurchaseScope } from "@/lib/domain/spending";
import { selectSpendingPeriod } from "./ui-stores";

const purchasesParamsSchema = z.object({
  granularity: z.enum(GRANULARITIES),
  date: z.iso.datetime(),
  scope: z.enum(PURCHASE_SCOPES),
});

/** A screen that a deep link opened can be the only one in the stack. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Opens Spending on the current day, month or year. */
export function openSpending(granularity: Granularity): void {
  selectSpendingPeriod({ granularity, anchorDate: null });
  router.navigate("/spending");
}

export function openPurchases({ granularity, anchorDate }: Period, scope: PurchaseScope): void {
  router.navigate({
    pathname: "/spending/purchases",
    params: { granularity, date: anchorDate.toISOString(), scope },
  });
}

/** Returns the arguments of `openPurchases`, or null for a malformed link. */
export function usePurchasesParams(): { period: Period; scope: PurchaseScope } | null {
  const { data } = purchasesParamsSchema.safeParse(useLocalSearchParams());
  return data
    ? {
        period: { granularity: data.granularity, anchorDate: new Date(data.date) },
        scope: data.scope,
      }
    : null;
}
