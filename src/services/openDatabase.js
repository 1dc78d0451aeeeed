import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "gaugebook.db";

export function openDatabase() {
  return openDatabaseAsync(DATABASE_NAME);
}
