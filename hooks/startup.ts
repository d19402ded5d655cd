/** The steps that run at launch, on Retry, and again after Delete Account. */
import type { Preferences, Profile } from "@/lib/domain/entities";
import { CorruptDatabaseError, UnsupportedSchemaError } from "@/lib/domain/repository";
import type { AppServices } from "@/lib/services";
import { ignoreError } from "./use-services";

export const STARTUP_QUERY_KEY = ["startup"];

export type StartupFailure =
  "resources" | "database_unavailable" | "database_corrupt" | "database_too_new" | "cleanup";

export type StartupState = {
  failure: StartupFailure | null;
  /** Null before first run, and whenever `failure` is set. */
  profile: Profile | null;
  /** Set only with `failure`, to theme the error screen. */
  cachedPreferences: Preferences | null;
};

export function buildReadyState(profile: Profile | null): StartupState {
  return { failure: null, profile, cachedPreferences: null };
}

export async function buildFailureState(
  { preferences }: AppServices,
  failure: StartupFailure,
): Promise<StartupState> {
  return {
    failure,
    profile: null,
    cachedPreferences: await preferences.readPreferences().catch(ignoreError),
  };
}

/** Runs whenever there is no profile, so it also completes a deletion that was interrupted. */
async function finishAccountDeletion({ preferences, repository }: AppServices): Promise<void> {
  try {
    await preferences.clearPreferences();
  } finally {
    await repository.vacuumDatabase();
  }
}

/** Never rejects: a failed step is reported in `failure`. */
export async function runStartup(services: AppServices): Promise<StartupState> {
  let stepFailure: StartupFailure = "resources";
  try {
    await Promise.all([services.loadFonts(), services.excludeDatabaseFromBackup()]);
    stepFailure = "database_unavailable";
    const profile = await services.repository.getProfile();
    stepFailure = "cleanup";
    if (!profile) await finishAccountDeletion(services);
    return buildReadyState(profile);
  } catch (error) {
    // Retry starts from a new connection.
    await services.repository.closeDatabase().catch(ignoreError);
    if (error instanceof CorruptDatabaseError)
      return buildFailureState(services, "database_corrupt");
    if (error instanceof UnsupportedSchemaError)
      return buildFailureState(services, "database_too_new");
    return buildFailureState(services, stepFailure);
  }
}
