export { startSandboxServer } from './sandbox/server';
export { startBackendServer } from './server';
