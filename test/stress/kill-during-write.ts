/**
 * Kills its own child process during a write, and checks that the write happened wholly or not at
 * all.
 */
import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import { copyFileSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { createSubject } from "@/bench/repository/subjects";
import { measureDuration } from "@/bench/statistics";
import { createFileDriver } from "../support/node-sqlite-driver";

const KILLS_PER_OPERATION = 100;

/** Row counts of profile, lists and items. */
const INITIAL_COUNTS = "1,20,10000";
const COMMITTED_COUNTS = { duplicateList: "1,21,10500", deleteAccountData: "0,0,0" };

async function readRowCounts(path) {
  const connection = await createFileDriver(path).openConnection();
  assert.deepEqual(await connection.executeQuery("PRAGMA integrity_check", []), [["ok"]]);
  assert.deepEqual(await connection.executeQuery("PRAGMA foreign_key_check", []), []);
  const [counts] = await connection.executeQuery(
    "select (select count(*) from profile), (select count(*) from lists), (select count(*) from items)",
    [],
  );
  await connection.close();
  return counts.join();
}

async function startWrite(template, path, operationName) {
  rmSync(`${path}-journal`, { force: true });
  copyFileSync(template.path, path);
  const child = fork("test/stress/write-process.ts", [path, operationName, template.listIds[0]]);
  const exit = once(child, "exit");
  await once(child, "message");
  return { child, exit };
}

async function stressOperation(template, operationName) {
  const path = `${template.path}.${operationName}`;
  const calibration = await startWrite(template, path, operationName);
  const writeDurationMs = await measureDuration(() => once(calibration.child, "message"));
  await calibration.exit;

  const outcome = { operationName, unchanged: 0, committed: 0, killedWithOpenJournal: 0 };
  for (let killIndex = 0; killIndex < KILLS_PER_OPERATION; killIndex++) {
    const { child, exit } = await startWrite(template, path, operationName);
    // The delays sweep the whole write, and a little beyond it.
    await setTimeout((1.2 * writeDurationMs * killIndex) / KILLS_PER_OPERATION);
    child.kill("SIGKILL");
    await exit;

    if (existsSync(`${path}-journal`)) outcome.killedWithOpenJournal++;
    const counts = await readRowCounts(path);
    assert(
      [INITIAL_COUNTS, COMMITTED_COUNTS[operationName]].includes(counts),
      `Partial write: operation=${operationName}, counts=${counts}`,
    );
    outcome[counts === INITIAL_COUNTS ? "unchanged" : "committed"]++;
  }
  assert(
    outcome.killedWithOpenJournal > 0,
    `No kill hit a transaction: operation=${operationName}`,
  );
  return outcome;
}

async function runStressTest(directory) {
  // A child that dies before it reports leaves nothing to wait for, which must not count as a pass.
  process.exitCode = 1;
  const template = await createSubject(directory, { listCount: 20, itemsPerList: 500, seed: 1 });
  const outcomes = [];
  for (const operationName of Object.keys(COMMITTED_COUNTS))
    outcomes.push(await stressOperation(template, operationName));
  console.table(outcomes);
  process.exitCode = 0;
}

const workingDirectory = mkdtempSync(join(tmpdir(), "steelcart-stress-"));
runStressTest(workingDirectory).finally(() => rmSync(workingDirectory, { recursive: true }));
