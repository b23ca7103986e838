// The addon outlives a test file and would go on throwing the first file's errors, which are no Error to the next.
require('better-sqlite3/build/Release/better_sqlite3.node').isInitialized = false;
