export { default } from './configs/eslint.mjs';
