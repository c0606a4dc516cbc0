export * from './documents';
export type {Format, ReadFault} from './format';
export * from './storedState';
