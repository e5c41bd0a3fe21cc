import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { clientId } from '@insurance/domain/fields';
import { fileRules } from '@insurance/domain/file-rules';
import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { parseInput, Refusal, refusal } from '../../refusal.ts';
import { spend } from './spent-bytes.ts';

/** Room for the fields and the multipart framing. */
const envelopeBytes = 64 * 1024;

// The file's size is counted in `spool`: the parser would cut it short without a word.
const limits = { files: 1, fields: 8, fieldSize: 4096, fileSize: Infinity };

async function spool(content: Readable, path: string) {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  await pipeline(
    content,
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        if (sizeBytes > fileRules.maxBytes) throw refusal('FILE_TOO_LARGE', 'file');
        hash.update(chunk);
        yield spend(chunk);
      }
    },
    createWriteStream(path, { mode: 0o600 }),
  );
  return { path, sizeBytes, hash: hash.digest('base64url') };
}

const fieldsSchema = z.object({ id: clientId, name: z.string().optional() });

export type Received = Awaited<ReturnType<typeof receive>>;

/** Streams the request's file to `path`, so that it is never in memory whole. */
export async function receive(request: FastifyRequest, path: string) {
  if (Number(request.headers['content-length']) > fileRules.maxBytes + envelopeBytes) {
    throw refusal('FILE_TOO_LARGE', 'file');
  }

  // The parser would wait for ever on a client that left while it was being identified.
  if (request.raw.destroyed) throw refusal('INVALID');

  const fields = new Map<string, unknown>();
  let file;
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else file = { name: part.filename, ...(await spool(part.file, path)) };
    }
  } catch (error) {
    // Anything but a failure of our own disk is a body that broke off or is no multipart form.
    const isOurs = error instanceof Error && 'syscall' in error;
    throw error instanceof Refusal || isOurs ? error : refusal('INVALID');
  }

  const { id, name } = parseInput(fieldsSchema, Object.fromEntries(fields));
  if (!file) throw refusal('REQUIRED', 'file');
  if (file.sizeBytes === 0) throw refusal('FILE_EMPTY', 'file');
  return { ...file, id, name: [name, file.name].find(Boolean) ?? '' };
}
