/**
 * A server for tests that cannot start one themselves, as those inside a phone's Jest preset. It
 * tells its parent its address, and stops when the parent lets go.
 */
import { builtServerCode, startServer } from './server';

const server = await startServer(await builtServerCode(), { hasDevRoutes: true });
process.once('disconnect', () => void server.stop());
process.send?.(server.url);
