export {LevelBars} from './LevelBars';
export {ListeningBanner} from './ListeningBanner';
export {ListeningBar} from './ListeningBar';
export {ListeningPage} from './ListeningPage';
export {SoundLevel} from './SoundLevel';
