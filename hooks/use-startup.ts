import { useQuery } from "@tanstack/react-query";
import { runStartup, STARTUP_QUERY_KEY, type StartupState } from "./startup";
import { useServices } from "./use-services";

type Startup = { state: StartupState | undefined; isRunning: boolean; retryStartup: () => void };

export function useStartup(): Startup {
  const services = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: STARTUP_QUERY_KEY,
    queryFn: () => runStartup(services),
  });
  return {
    state: data,
    isRunning: isFetching,
    retryStartup: () => refetch({ cancelRefetch: false }),
  };
}
