import type {Multipart, MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {LIMITS, megabytes} from '../limits';
import {Refusal} from '../Refusal';

const id = z.guid('must be a UUID').toLowerCase();
const ayah = z.int().min(1).max(286);
const text = z
  .string('must be a text field, sent before audio')
  .refine(value => !value.includes('\0'), "can't hold a NUL character");

const json = text.transform((value, context): unknown => {
  try {
    return JSON.parse(value);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

const passage = z
  .strictObject({surah: z.int().min(1).max(114), fromAyah: ayah, toAyah: ayah})
  .refine(
    ({fromAyah, toAyah}) => fromAyah <= toAyah,
    'fromAyah is after toAyah',
  );

const fieldsSchema = z.strictObject({
  installId: text.pipe(id),
  recognisedText: text,
  passages: json.pipe(z.array(passage).min(1)),
  phoneModel: text.pipe(z.string().max(200)),
});

export type UploadFields = z.infer<typeof fieldsSchema> & {remoteKey: string};

export interface UploadForm {
  fields: UploadFields;
  /** The audio is shorter than this. */
  bodyBytes: number;
  /** It ends without an error only if the whole form was sound. */
  audio: AsyncIterable<Uint8Array>;
}

function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const {data, error} = schema.safeParse(input);
  if (error) {
    const [{path, message}] = error.issues;
    throw new Refusal(400, `${path.join('.') || 'body'}: ${message}`);
  }
  return data;
}

const keySchema = z.object({remoteKey: id});
const querySchema = z.object({installId: id});

export function readInstallId(request: FastifyRequest): string {
  return parse(querySchema, request.query).installId;
}

/** Refuses what the headers alone rule out, before any of the body is read. */
export async function checkHeaders({headers}: FastifyRequest): Promise<void> {
  if (
    !headers['content-type']?.toLowerCase().startsWith('multipart/form-data')
  ) {
    throw new Refusal(415, 'body: must be multipart/form-data');
  }
  if (headers['content-length'] === undefined) {
    throw new Refusal(411, 'body: must have a Content-Length');
  }
  if (Number(headers['content-length']) > LIMITS.uploadBytes) {
    throw new Refusal(
      413,
      `body: is over the limit of ${megabytes(LIMITS.uploadBytes)}`,
    );
  }
}

function refuseBrokenForm(error: unknown): never {
  throw new Refusal(
    400,
    `body: isn't a whole form (${(error as Error).message})`,
  );
}

async function nextPart(
  parts: AsyncIterator<Multipart>,
): Promise<Multipart | undefined> {
  return (await parts.next().catch(refuseBrokenForm)).value;
}

async function* readAudio(
  part: MultipartFile,
  rest: AsyncIterator<Multipart>,
): AsyncGenerator<Uint8Array> {
  try {
    yield* part.file;
  } catch (error) {
    refuseBrokenForm(error);
  }
  const extra = await nextPart(rest);
  if (extra) {
    throw new Refusal(400, `${extra.fieldname}: nothing may follow audio`);
  }
  if (part.file.bytesRead === 0) {
    throw new Refusal(400, 'audio: is empty');
  }
}

/** Reads the fields, and leaves the audio that follows them to be streamed. */
export async function readForm(request: FastifyRequest): Promise<UploadForm> {
  const {remoteKey} = parse(keySchema, request.params);
  const parts = request.parts({
    limits: {
      fieldSize: LIMITS.fieldBytes,
      fileSize: LIMITS.uploadBytes,
      parts: 10,
    },
  });
  const values = new Map<string, unknown>();
  let part = await nextPart(parts);
  for (; part?.type === 'field'; part = await nextPart(parts)) {
    const {fieldname: name, value} = part;
    if (part.valueTruncated) {
      throw new Refusal(
        413,
        `${name}: is over the limit of ${megabytes(LIMITS.fieldBytes)}`,
      );
    }
    if (values.has(name)) {
      throw new Refusal(400, `${name}: is given twice`);
    }
    // A part marked as JSON arrives parsed.
    values.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  if (part?.fieldname !== 'audio') {
    throw new Refusal(400, "audio: must be the form's one file");
  }
  return {
    fields: {remoteKey, ...parse(fieldsSchema, Object.fromEntries(values))},
    bodyBytes: Number(request.headers['content-length']),
    audio: readAudio(part, parts),
  };
}
