import { createServer, readSettings, realServices, StartupError } from './index';

try {
  const settings = readSettings(process.env);
  const server = await createServer(await realServices(settings));
  await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
