import { openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'twenty-mil.db';

export const sqlite = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
};
