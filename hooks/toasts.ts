/** ToastHost renders `text1` as the message, and `text2` as the label of the `onPress` action. */
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

type ToastOptions = {
  message: string;
  type?: "info" | "error";
  action?: { label: string; onPress: () => void };
};

let isPlainErrorShown = false;

/** Replaces the current toast, and announces the message to screen readers. */
export function presentToast({ message, type = "info", action }: ToastOptions): void {
  isPlainErrorShown = type === "error" && !action;
  Toast.show({
    type,
    text1: message,
    text2: action?.label,
    onPress: action?.onPress,
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function offerUndo(message: string, undoChange: () => void): void {
  presentToast({ message, action: { label: "Undo", onPress: undoChange } });
}

/** Hides an error that a new attempt makes obsolete. A toast with an action stays. */
export function dismissErrorToast(): void {
  if (isPlainErrorShown) Toast.hide();
  isPlainErrorShown = false;
}
