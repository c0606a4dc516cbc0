export * from './documents';
export type {Format, ReadFault} from './format';
