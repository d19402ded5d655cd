import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { ignoreError, useServices } from "./use-services";
import { useSettings } from "./use-settings";

/** Applies the `keepScreenOn` setting for as long as the calling screen is in view. */
export function useKeepScreenOn(): void {
  const { setKeepAwake } = useServices();
  const { keepScreenOn } = useSettings();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!keepScreenOn || !isFocused) return;
    setKeepAwake(true).catch(ignoreError);
    return () => {
      setKeepAwake(false).catch(ignoreError);
    };
  }, [keepScreenOn, isFocused, setKeepAwake]);
}
