import initialSchema from './migrations/001-initialSchema';

/** The SQL at index N upgrades `user_version` N to N + 1. Append only. */
const MIGRATIONS = [initialSchema];

export class NewerSchemaError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`user_version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. Leaves a newer database untouched. */
export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
