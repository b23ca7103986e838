export * from './deviceKind';
export * from './draftChecklist';
export * from './draftChecks';
export * from './items';
export * from './labels';
export * from './labelsForm';
export * from './marking';
export * from './namedParts';
