import { type UseMutationOptions, useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { Repository } from "@/lib/domain/repository";
import { useServices } from "./use-services";

type WriteResult<Result> = { ok: true; value: Result } | { ok: false };

/** Never rejects: the query client reports a failure with a toast. */
export type Write<Variables, Result = void> = (
  variables: Variables,
) => Promise<WriteResult<Result>>;

export function useWrite<Variables, Result>(
  writeData: (repository: Repository, variables: Variables) => Promise<Result>,
  options?: UseMutationOptions<Result, Error, Variables>,
): Write<Variables, Result> {
  const { repository } = useServices();
  const { mutateAsync } = useMutation({
    ...options,
    mutationFn: (variables) => writeData(repository, variables),
  });
  return (variables) =>
    mutateAsync(variables).then(
      (value) => ({ ok: true, value }),
      () => ({ ok: false }),
    );
}

/** For the action of an Undo toast. The toast is gone by then, so a failure offers Retry. */
export function useUndoWrite<Variables>(
  writeData: (repository: Repository, variables: Variables) => Promise<void>,
): Write<Variables> {
  return useWrite(writeData, { meta: { offersRetry: true } });
}

/** For a form or menu that `onSuccess` closes: ignores further calls unless `write` has failed. */
export function useWriteOnce<Variables, Result>(
  write: Write<Variables, Result>,
  onSuccess: (value: Result) => void,
): (variables: Variables) => Promise<void> {
  const isLockedRef = useRef(false);
  return async (variables) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    const result = await write(variables);
    isLockedRef.current = result.ok;
    if (result.ok) onSuccess(result.value);
  };
}
