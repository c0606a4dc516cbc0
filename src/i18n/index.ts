export type {Formats} from './formats';
export * from './hooks';
export * from './languages';
