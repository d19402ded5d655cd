import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { CircleAlertIcon, SearchXIcon } from "@/components/ui/icons";
import { LoadingSkeleton } from "@/components/ui/loading-skeleton";
import { StatusPage } from "@/components/ui/status-message";
import { navigateBack } from "@/hooks/navigation";
import type { ReadState } from "@/hooks/use-data-query";

type ReadBoundaryProps<T> = {
  state: ReadState<T | null>;
  /** Completes "Couldn't load …" and "Couldn't find …". */
  subject: string;
  children: (data: T) => ReactElement;
};

/** Renders the loading, read-error or not-found state of a query, or `children` with its data. */
export function ReadBoundary<T>({
  state: { data, isError, refetch },
  subject,
  children,
}: ReadBoundaryProps<T>): ReactElement {
  if (isError) {
    return (
      <StatusPage
        isError
        icon={CircleAlertIcon}
        title={`Couldn't load ${subject}`}
        description="Nothing has been changed."
      >
        <Button label="Retry" onPress={refetch} />
      </StatusPage>
    );
  }
  if (data === undefined) return <LoadingSkeleton />;
  if (data === null) {
    return (
      <StatusPage
        icon={SearchXIcon}
        title={`Couldn't find ${subject}`}
        description="It may have been deleted."
      >
        <Button label="Go back" onPress={navigateBack} />
      </StatusPage>
    );
  }
  return children(data);
}
