import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { UnknownLinkScreen } from "@/components/common/unknown-link-screen";
import { useStartup } from "@/hooks/use-startup";

export default function NotFoundRoute(): ReactElement {
  return useStartup().state?.profile ? <UnknownLinkScreen /> : <Redirect href="/setup" />;
}
