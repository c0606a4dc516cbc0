export {EngineSettings} from './EngineSettings';
export {SharingSettings} from './SharingSettings';
