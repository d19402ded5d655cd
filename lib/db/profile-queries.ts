import type { Preferences, Profile, ProfileSettings } from "@/lib/domain/entities";
import { RecordNotFoundError } from "@/lib/domain/repository";
import type { QueryContext } from "./database";
import { profile } from "./schema";

const PROFILE_ID = "local";

export async function getProfile({ db }: QueryContext): Promise<Profile | null> {
  const [row] = await db.select().from(profile);
  return row ?? null;
}

export async function requireProfile(context: QueryContext): Promise<Profile> {
  const row = await getProfile(context);
  if (!row) throw new RecordNotFoundError("profile", PROFILE_ID);
  return row;
}

export async function createProfile(
  context: QueryContext,
  preferences: Preferences,
): Promise<Profile> {
  await context.db
    .insert(profile)
    .values({ ...preferences, id: PROFILE_ID, createdAt: context.getTimestamp() })
    .onConflictDoNothing();
  return requireProfile(context);
}

export async function updateProfile(
  context: QueryContext,
  changes: Partial<ProfileSettings>,
): Promise<Profile> {
  await context.db.update(profile).set(changes);
  return requireProfile(context);
}
