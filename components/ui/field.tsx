import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" tone="destructive">
      {message}
    </Text>
  );
}

type FieldProps = { label?: string; error?: string; children: ReactNode };

/** A form control with its label above it and its error below. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      {label !== undefined && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}
