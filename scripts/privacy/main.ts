import {writeFileSync} from 'node:fs';
import {PRIVACY_PAGES} from './pages';

PRIVACY_PAGES.forEach(({path, text}) => writeFileSync(path, text));
