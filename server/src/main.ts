import {
  closeServices,
  createServer,
  readSettings,
  realServices,
  StartupError,
  startWorker,
} from './index';
import { blame } from './platform/startup-error';

try {
  const settings = readSettings(process.env);
  const services = await realServices(settings);
  const server = await createServer(services);
  const worker = ['all', 'worker'].includes(settings.ROLE) ? startWorker(services) : undefined;
  const stop = (): void =>
    void Promise.all([server.close(), worker?.stop()]).then(() => closeServices(services));
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch(blame('HOST and PORT'));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
