/** Returns `read` and `write`, which call a SQL function with a connection and the remaining arguments. */
export function bindDatabase(database) {
  return {
    read: (operation, ...parameters) => database.read((connection) => operation(connection, ...parameters)),
    write: (operation, ...parameters) => database.write((connection) => operation(connection, ...parameters)),
  };
}
