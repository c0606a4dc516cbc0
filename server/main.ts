import {runCommand} from './command';
import {readSettings} from './settings';
import {startServer} from './start';

runCommand(async () => {
  const server = await startServer(readSettings(process.env), 'info');
  process.once('SIGINT', server.close).once('SIGTERM', server.close);
  console.log(`Masma's server is at ${server.address}`);
});
