/** The child of kill-during-write.ts. Reports "started", runs one write, and reports "finished". */
import { createNodeRepository } from "../support/node-repository";
import { createFileDriver } from "../support/node-sqlite-driver";

const [path, operationName, listId] = process.argv.slice(2);

async function runWrite() {
  const repository = createNodeRepository(createFileDriver(path));
  await repository.getProfile();
  await new Promise((resolve) => process.send("started", resolve));
  await repository[operationName](listId);
  if (operationName === "deleteAccountData") await repository.vacuumDatabase();
  process.send("finished");
}

runWrite();
