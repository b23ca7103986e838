export { startSandboxServer } from './sandbox/server';
export { startServer } from './server';
