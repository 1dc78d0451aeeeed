import { migrateDatabase } from "../database/migrations";
import { getSettings } from "../database/settings";
import { getJobDirectory, JOBS_DIRECTORY, LETTERHEAD_DIRECTORY } from "../domain/filePaths";
import { getChildKinds } from "../domain/structureTree";
import { TEMPLATES } from "../procedures/templates";
import { createBackupError } from "./errors";
import { listJobFilePaths } from "./jobRows";
import { listJobIds } from "./scopes";

// Excludes "/", "\", "%" and a leading ".", so a name cannot refer to another directory, also as part of a URI.
const FILE_NAME_PATTERN = /^[\w-][\w.-]*$/;

async function dropTriggersAndViews(source) {
  const objects = await source.getAll(
    `SELECT format('DROP %s "%w"', type, name) AS statement
     FROM sqlite_schema WHERE lower(type) IN ('trigger', 'view') ORDER BY lower(type)`,
  );
  for (const { statement } of objects) {
    await source.executeScript(statement);
  }
}

export function listTableDefinitions(connection) {
  return connection.getAll("SELECT name, sql FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'");
}

// Equal definitions mean the same constraints, and no column name of the file's own in an INSERT statement.
async function checkTables(source, expectedTables) {
  const tables = await listTableDefinitions(source);
  const differentTable = expectedTables.find(({ sql }) => !tables.some((table) => table.sql === sql));
  if (differentTable) {
    throw createBackupError("damaged", `Table is missing or differs from the app's: ${differentTable.name}`);
  }
}

async function checkIntegrity(source) {
  const { quickCheck } = await source.getFirst("PRAGMA quick_check(1)");
  if (quickCheck !== "ok") {
    throw createBackupError("damaged", `quick_check returned: ${quickCheck}`);
  }
  const violation = await source.getFirst("SELECT * FROM pragma_foreign_key_check LIMIT 1");
  if (violation) {
    throw createBackupError("damaged", `Foreign key violation in table: ${violation.table}`);
  }
}

// A parent always has a higher kind than its child, which also rules out cycles.
async function checkNodeNesting(source) {
  const pairs = await source.getAll(
    `SELECT DISTINCT parents.kind AS parent_kind, children.kind AS child_kind
     FROM structure_nodes AS children JOIN structure_nodes AS parents ON parents.id = children.parent_id`,
  );
  const invalidPair = pairs.find(({ parentKind, childKind }) => !getChildKinds(parentKind).includes(childKind));
  if (invalidPair) {
    throw createBackupError("damaged", `Kind ${invalidPair.parentKind} contains kind ${invalidPair.childKind}`);
  }
}

// A release can add a procedure without changing the schema version.
async function checkTemplates(source) {
  const rows = await source.getAll("SELECT id FROM procedure_templates UNION SELECT template_id FROM measuring_points");
  const unknownRow = rows.find(({ id }) => !TEMPLATES.some((template) => template.id === id));
  if (unknownRow) {
    throw createBackupError("newerVersion", `Unknown templateId: ${unknownRow.id}`);
  }
}

function checkPathInDirectory(path, directory) {
  if (!path.startsWith(`${directory}/`) || !FILE_NAME_PATTERN.test(path.slice(directory.length + 1))) {
    throw createBackupError("unsafePath", `path ${path} is not directly in directory ${directory}`);
  }
}

async function checkPaths(source) {
  const { logoPath } = await getSettings(source);
  if (logoPath !== null) {
    checkPathInDirectory(logoPath, LETTERHEAD_DIRECTORY);
  }
  for (const jobId of await listJobIds(source)) {
    const jobDirectory = getJobDirectory(jobId);
    checkPathInDirectory(jobDirectory, JOBS_DIRECTORY);
    for (const path of await listJobFilePaths(source, jobId)) {
      checkPathInDirectory(path, jobDirectory);
    }
  }
}

/** Migrates the app's temporary copy of a backup file, and throws unless its content is safe to import. */
export async function prepareFileContent(source, expectedTables) {
  await source.executeScript("PRAGMA trusted_schema = OFF");
  await dropTriggersAndViews(source);
  await migrateDatabase(source);
  await checkTables(source, expectedTables);
  await checkIntegrity(source);
  await checkNodeNesting(source);
  await checkTemplates(source);
  await checkPaths(source);
}
