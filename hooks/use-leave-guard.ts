import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { navigateBack } from "./navigation";

export type LeaveGuard = {
  /** True while a navigation waits for the user's answer. */
  isAsking: boolean;
  keepEditing: () => void;
  discardChanges: () => void;
  /** Goes back without asking, after a save or a delete. */
  closeForm: () => void;
};

/** Intercepts the back button, the back swipe and Android's back key while `isDirty` is true. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(isDirty && !isLeaving, (navigation) => {
    Keyboard.dismiss();
    setBlockedNavigation(navigation);
  });

  return {
    isAsking: blockedNavigation !== null && !isLeaving,
    keepEditing: () => setBlockedNavigation(null),
    discardChanges: () => {
      setIsLeaving(true);
      blockedNavigation?.repeat();
    },
    closeForm: () => {
      setIsLeaving(true);
      disablePrevention();
      navigateBack();
    },
  };
}
