import { useEffect, useRef, useState } from "react";

type FocusWithin = {
  hasFocus: boolean;
  focusHandlers: { onFocus: () => void; onBlur: () => void };
};

/** `hasFocus` stays true while the focus moves between the views that receive `focusHandlers`. */
export function useFocusWithin(): FocusWithin {
  const [hasFocus, setHasFocus] = useState(false);
  const blurTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(blurTimeoutRef.current), []);

  function handleFocus(): void {
    clearTimeout(blurTimeoutRef.current);
    setHasFocus(true);
  }

  function handleBlur(): void {
    blurTimeoutRef.current = setTimeout(() => setHasFocus(false), 0);
  }

  return { hasFocus, focusHandlers: { onFocus: handleFocus, onBlur: handleBlur } };
}
