import {
  CorruptDatabaseError,
  type Repository,
  UnsupportedSchemaError,
} from "@/lib/domain/repository";
import type { RepositoryFault } from "../preview-options";

const FAULTY_METHODS: Record<RepositoryFault, () => Promise<never>> = {
  pending: () => new Promise(() => {}),
  error: () => Promise.reject(new Error("Injected repository fault")),
  corrupt: () => Promise.reject(new CorruptDatabaseError("Injected repository fault")),
  too_new: () => Promise.reject(new UnsupportedSchemaError(2, 1)),
};

/** Replaces each method that `steelcartPreview.faults` names, to reach loading and error states. */
export function withInjectedFaults(repository: Repository): Repository {
  return new Proxy(repository, {
    get(target, methodName: keyof Repository) {
      const fault = globalThis.steelcartPreview?.faults?.[methodName];
      return fault ? FAULTY_METHODS[fault] : target[methodName];
    },
  });
}
