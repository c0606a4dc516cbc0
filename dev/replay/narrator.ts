/** A process that prints an account of the recordings named in its arguments. */
import {hearFiles} from '../../scripts/hearing';
import {accountOf} from './account';
import {replayPrayer} from './prayer';

replayPrayer(hearFiles(process.argv.slice(2)), null).then(
  replay => console.log(accountOf(replay)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
