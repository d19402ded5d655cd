import initialSchema from "../../drizzle/0000_initial_schema.sql";

/** Append-only. A database's `user_version` is the number of entries applied to it. */
export const MIGRATIONS: string[] = [initialSchema];
