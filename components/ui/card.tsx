import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "./class-names";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden rounded-2xl border border-border bg-card",
        className,
      )}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={mergeClassNames("mx-4 h-px bg-border", className)} />;
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a card whose rows are separate cells of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden border-border border-x bg-card",
        isFirst && "rounded-t-2xl border-t",
        isLast && "rounded-b-2xl border-b",
      )}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
