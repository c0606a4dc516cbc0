export {FollowingPage} from './FollowingPage';
export {MushafExcerpt} from './MushafExcerpt';
export {MushafPage} from './MushafPage';
export {QuranText} from './QuranText';
