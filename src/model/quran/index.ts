export {ayahMarker} from './format';
export * from './keys';
export * from './structure';
export * from './text';
export type * from './types';
