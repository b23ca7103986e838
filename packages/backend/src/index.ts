export * from './client/backupStore';
export * from './client/paymentGateway';
export type { ServerAddress } from './client/request';
export * from './contract';
export * from './failure';
export { normalisePassphrase, OPENING_BYTES, type BackupCrypto, type Secrets } from './format/envelope';
export * from './recoveryCode';
export * from './transfer/spool';
