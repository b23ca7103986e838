export { cachedSampleShop } from './cachedSampleShop';
export { seededRandom } from './random';
export { openSqlite } from './sqlite';
export { writeSampleShop } from './writeSampleShop';
