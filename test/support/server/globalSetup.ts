import {createDatabase} from '../../../apps/server/src/database/createDatabase';
import {migrateDatabase} from '../../../apps/server/src/database/migrate';
import {
  createTestDatabase,
  dropDatabase,
  getDatabaseUrl,
  queryDatabase,
  TEMPLATE_VARIABLE,
} from './testDatabase';

async function dropDatabasesByPrefix(prefix: string) {
  const rows = await queryDatabase(
    getDatabaseUrl(),
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [prefix],
  );
  for (const {datname} of rows) {
    await dropDatabase(datname);
  }
}

/** Migrates one template database per run, and afterwards drops it with any copies that tests left. */
export default async function setUpTemplateDatabase() {
  if (process.env[TEMPLATE_VARIABLE]) {
    // Another project of this run has created the template and will drop it.
    return async () => {};
  }
  const template = await createTestDatabase();
  const database = createDatabase(template.url);
  try {
    await migrateDatabase(database).finally(() => database.close());
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env[TEMPLATE_VARIABLE] = template.name;
  return async () => {
    delete process.env[TEMPLATE_VARIABLE];
    await dropDatabasesByPrefix(template.name);
  };
}
