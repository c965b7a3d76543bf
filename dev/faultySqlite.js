export const DATABASE_FAULTS = ['none', 'write', 'open', 'newer-version'];

const NEWER_SCHEMA_VERSION = 999;

function overrideMethods(connection, overrides) {
  return Object.assign(Object.create(connection), overrides);
}

/** Wraps the `sqlite` adapter so that it shows one of DATABASE_FAULTS. Stored data is untouched. */
export function createFaultySqlite(sqlite, fault) {
  async function openConnection() {
    if (fault === 'open') throw new Error('simulated fault: unable to open database file');
    const connection = await sqlite.openConnection();
    if (fault === 'write') {
      return overrideMethods(connection, {
        runAsync: () => Promise.reject(new Error('simulated fault: database or disk is full')),
      });
    }
    if (fault === 'newer-version') {
      return overrideMethods(connection, {
        getFirstAsync: async () => ({ user_version: NEWER_SCHEMA_VERSION }),
      });
    }
    return connection;
  }
  return { ...sqlite, openConnection };
}
