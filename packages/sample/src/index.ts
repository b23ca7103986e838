export { cachedSampleShop } from './cachedSampleShop';
export { type Random, seededRandom } from './random';
export { openSqlite, type SqliteFile } from './sqlite';
export { type SampleOptions, writeSampleShop } from './writeSampleShop';
