import {readFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {z} from 'zod';
import {STRICTNESSES} from '../../src/model/memorisation/session';

const common = {id: z.union([z.number(), z.string()]), audio: z.string()};

const jobSchema = z.discriminatedUnion('mode', [
  z.object({
    ...common,
    mode: z.literal('prayer'),
    khatma: z.string().optional(),
  }),
  z.object({
    ...common,
    mode: z.literal('recite'),
    surah: z.int(),
    fromAyah: z.int(),
    toAyah: z.int(),
    strictness: z.enum(STRICTNESSES).default('normal'),
    secondPass: z.boolean().optional(),
  }),
]);

export type Job = z.infer<typeof jobSchema>;

export function readJobs(file: string): Job[] {
  try {
    // TextDecoder drops the byte-order mark that Windows editors write.
    const text = new TextDecoder().decode(readFileSync(file));
    return z
      .array(jobSchema)
      .parse(JSON.parse(text))
      .map(job => ({...job, audio: resolve(dirname(file), job.audio)}));
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new Error(`${file} can't be read as a list of jobs:\n${cause}`);
  }
}
