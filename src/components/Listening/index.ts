export {LevelBars} from './LevelBars';
export {ListeningBanner} from './ListeningBanner';
export {SoundLevel} from './SoundLevel';
