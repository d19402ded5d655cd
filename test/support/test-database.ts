import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PREFERENCES } from "./builders";
import { createNodeRepository } from "./node-repository";
import { createFileDriver, createInMemoryDriver } from "./node-sqlite-driver";

const temporaryDirectories = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

export function createTemporaryDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), "steelcart-"));
  temporaryDirectories.push(directory);
  return join(directory, "steelcart.db");
}

/**
 * The production repository on real SQLite, in memory unless `path` is given, with fault controls.
 */
export function createTestDatabase({ path, ...repositoryOptions } = {}) {
  const statements = [];
  let fault = null;
  let connection = null;

  const driverOptions = {
    bindsIntegers: process.env.EXPO_OS === "android",
    onStatement(source, params) {
      statements.push({ source, params });
      if (fault?.pattern.test(source)) throw new Error(fault.message);
    },
  };
  const driver = path ? createFileDriver(path, driverOptions) : createInMemoryDriver(driverOptions);

  async function openConnection() {
    connection = await driver.openConnection();
    return connection;
  }

  /** Runs on the repository's own connection, and returns the first column of each row. */
  async function queryColumn(source, params = []) {
    return Array.from(await connection.executeQuery(source, params), (row) => row[0]);
  }

  return {
    repository: createNodeRepository({ ...driver, openConnection }, repositoryOptions),
    driver,
    statements,
    queryColumn,
    getConnection: () => connection,
    failStatements(pattern, message = "database or disk is full") {
      fault = { pattern, message };
    },
    /** Makes SQLite itself return SQLITE_FULL for any write that grows the file. */
    limitFileSize: () => queryColumn("PRAGMA max_page_count = 1"),
    async clearFaults() {
      fault = null;
      await queryColumn("PRAGMA max_page_count = 1000000").catch(() => "the connection is closed");
    },
  };
}

export async function createDatabaseWithProfile(options) {
  const database = createTestDatabase(options);
  await database.repository.createProfile(PREFERENCES);
  return database;
}

/** Returns every stored row, to compare the database before and after an operation. */
export async function dumpTables({ getConnection }) {
  const tables = {};
  for (const table of ["profile", "lists", "items"]) {
    tables[table] = JSON.stringify(
      await getConnection().executeQuery(`select * from ${table} order by id`, []),
    );
  }
  return tables;
}
