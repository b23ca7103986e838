export { nameEntry, SEARCHED_COLUMNS, searchEntry, type SearchEntry } from './entry';
export { isSearch, type Needle, parseSearch, type SearchWord } from './parseSearch';
