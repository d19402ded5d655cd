import { createContext, use } from "react";
import type { AppServices } from "@/lib/services";

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}

/** Rejection handler for a service call that the user does not depend on, such as a haptic. */
export function ignoreError(): null {
  return null;
}
