/* global __dirname */
const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Jest's global set-up. One process serves the whole run, and ends with it. */
module.exports = async () => {
  const child = fork(path.join(__dirname, 'server-process.mts'), {
    execArgv: ['--import', 'tsx'],
    cwd: path.join(__dirname, '../..'),
  });
  const failed = once(child, 'exit').then(() => Promise.reject(new Error('The test server did not start.')));
  [process.env.TEST_SERVER_HOST] = await Promise.race([once(child, 'message'), failed]);
  child.unref();
  child.channel.unref();
};
