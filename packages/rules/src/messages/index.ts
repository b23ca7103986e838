export * from './compose';
export * from './edits';
export * from './example';
export * from './offer';
export * from './recipient';
export { parseStoredTemplates, parseTemplate, PLACEHOLDERS } from './template';
export { composeFor, languageOf, type Occasion } from './together';
