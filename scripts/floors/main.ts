/** Holds the yardstick's `--json` report against the floors: main.ts FIGURES FLOORS */
import {readFileSync} from 'node:fs';
import {brokenFloors} from './floors';

const [figures, floors] = process.argv
  .slice(2)
  .map(file => JSON.parse(readFileSync(file, 'utf8')));
const broken = brokenFloors(figures, floors);
console.log(broken.join('\n') || 'Every floor holds.');
process.exitCode = broken.length > 0 ? 1 : 0;
