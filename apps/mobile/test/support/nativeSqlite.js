// expo-sqlite's native module on better-sqlite3. A database lives by its path until `wipeDatabases`.
const Database = require('better-sqlite3');
const { Platform } = require('react-native');

const databases = new Map();
/** The name of each call on a statement, which on a phone crosses a thread. */
const trips = [];

// better-sqlite3's errors belong to the first test file that loaded it, so each is thrown anew.
async function natively(work) {
  try {
    return work();
  } catch (error) {
    throw new Error(error.message);
  }
}

// Android binds a whole number as an integer, and iOS as a double.
const bound = (value) => (Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value);

class NativeStatement {
  rows = [];

  constructor() {
    return new Proxy(this, {
      get(statement, name) {
        if (name.endsWith?.('Async')) trips.push(name);
        return statement[name];
      },
    });
  }

  runAsync = (_database, plain, blobs) =>
    natively(() => {
      if (Object.values(plain).some(ArrayBuffer.isView)) throw new Error('Bytes must come apart from the other values');
      const values = Object.values({ ...plain, ...blobs }).map(bound);
      if (this.prepared.reader) this.rows = this.prepared.raw().all(values);
      else this.prepared.run(values);
      return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
    });
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.prepared.columns().map(({ name }) => name);
  resetAsync = async () => void this.rows.splice(0);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  constructor(path) {
    if (!databases.has(path)) databases.set(path, new Database(':memory:'));
    this.connection = databases.get(path);
    this.connection.pragma('foreign_keys = OFF');
  }

  initAsync = async () => {};
  closeAsync = async () => {};
  execAsync = (sql) => natively(() => void this.connection.exec(sql));
  prepareAsync = (statement, sql) => natively(() => void (statement.prepared = this.connection.prepare(sql)));
}

module.exports = {
  __esModule: true,
  default: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/databases',
    ensureDatabasePathExistsAsync: async () => {},
    deleteDatabaseAsync: async (path) => void databases.delete(path),
  },
  trips,
  shopDatabase: () => databases.get('/databases/parchi.db'),
  wipeDatabases: () => databases.clear(),
};
