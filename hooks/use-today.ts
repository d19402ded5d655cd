import { startOfDay } from "date-fns/startOfDay";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { getPeriodRange } from "@/lib/domain/periods";
import { useServices } from "./use-services";

/** Returns the start of the local day. Updates at midnight and on return to the foreground. */
export function useToday(): Date {
  const { getCurrentTime } = useServices();
  const [today, setToday] = useState(() => startOfDay(getCurrentTime()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function refreshToday(): void {
      const now = getCurrentTime();
      const { start, end } = getPeriodRange({ granularity: "day", anchorDate: now });
      setToday((previous) => (previous.getTime() === start.getTime() ? previous : start));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshToday, end.getTime() - now.getTime());
    }

    refreshToday();
    const subscription = AppState.addEventListener("change", refreshToday);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [getCurrentTime]);

  return today;
}
