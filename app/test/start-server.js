const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startServer() {
  const server = fork(require.resolve('../../test/support/server-process.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const [url] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (typeof url !== 'string')
    throw new Error('The server did not start. Has `npm run build` run?');
  process.env.SERVER_URL = url;
  globalThis.server = server;
};
