/** A process that prints an account of the recordings named in its arguments. */
import {hearFiles} from '../../scripts/hearing';
import {runCommand} from '../../server/command';
import {accountOf} from './account';
import {replayPrayer} from './prayer';

runCommand(async () => {
  const replay = await replayPrayer(hearFiles(process.argv.slice(2)), null);
  console.log(accountOf(replay));
});
