import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Duplex, pipeline } from 'node:stream';
import { getSystemErrorMessage } from 'node:util';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import split from 'split2';
import { Flaw } from './records.ts';

export interface Line {
  number: number;
  text: string;
}

const includeEncodings = ['utf-8', 'windows-1252', 'utf-16-le', 'utf-16-be'];
const lineEnd = /\r?\n|\r(?=[^\n])/;
const maxLength = 65_536;

async function encodingOf(path: string) {
  const detector = new chardet.UniversalDetector({ includeEncodings });
  let isFirst = true;
  for await (const chunk of createReadStream(path) as AsyncIterable<Buffer>) {
    // The detector stops after 200 KB, and the first umlaut may come later.
    if (isFirst || !isAscii(chunk)) detector.feed(chunk);
    if (detector.done) break;
    isFirst = false;
  }
  return detector.close().encoding ?? 'windows-1252';
}

/** Streams a text file. Throws a `Flaw` where it cannot be read. */
export async function* linesOf(path: string): AsyncGenerator<Line> {
  let count = 0;
  try {
    // A pipe could not be read a second time.
    if (!(await stat(path)).isFile())
      throw new Flaw(null, 'This is a folder or a pipe, not a file.');
    yield* pipeline(
      createReadStream(path),
      Duplex.from(iconv.decodeWebStream(await encodingOf(path))),
      split(lineEnd, (text: string): Line => ({ number: ++count, text }), { maxLength }),
      // An error also ends the iteration, and is handled there.
      () => undefined,
    );
  } catch (error) {
    const { errno, message } = error as NodeJS.ErrnoException;
    if (errno) throw new Flaw(null, `Cannot read the file: ${getSystemErrorMessage(errno)}.`);
    if (message !== 'maximum buffer reached') throw error;
    throw new Flaw(count + 1, 'This line does not end. Each record needs a line of its own.');
  }
}
