/** What an entry point needs to start a server. */
export { readSettings } from './platform/settings';
export { StartupError } from './platform/startup-error';
export { createServer } from './server';
export { closeServices, realServices } from './services';
export { drainJobs, startWorker } from './worker';
