import {z} from 'zod';

/** How one kind of document is stored today. */
export interface Format<T> {
  version: number;
  schema: z.ZodType<T>;
  /** Turns an earlier version's data into today's, which is then validated. */
  upgrade?(data: unknown, version: number): unknown;
}

/** `newer`: a later release wrote it. `failed`: the storage itself gave an error. */
export type ReadFault = 'damaged' | 'newer' | 'failed';

export interface Decoded<T> {
  value: T | null;
  fault?: ReadFault;
}

const envelopeSchema = z.object({version: z.int().min(1), data: z.unknown()});

export function encode<T>({version}: Format<T>, data: T): string {
  return JSON.stringify({version, data});
}

export function decode<T>(format: Format<T>, text: string | null): Decoded<T> {
  if (text === null) {
    return {value: null};
  }
  try {
    const {version, data} = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) {
      return {value: null, fault: 'newer'};
    }
    const current =
      version < format.version ? format.upgrade?.(data, version) : data;
    return {value: format.schema.parse(current)};
  } catch {
    return {value: null, fault: 'damaged'};
  }
}
