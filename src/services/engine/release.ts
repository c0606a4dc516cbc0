import {z} from 'zod';
import type {EngineRelease} from '../../ports/EngineSource';

export const releaseSchema: z.ZodType<EngineRelease> = z.object({
  version: z.string().min(1).max(64),
  bytes: z.int().positive().max(1e9),
  sha256: z.hash('sha256').lowercase(),
});
