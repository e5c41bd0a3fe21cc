import { fileGone, storedName, type Job, type JobKind, type JobProblem } from './job';
import type { Ports, Upload } from './ports';
import type { Setback } from './schedule';

const setbackFrom = ({ transport }: Ports, error: unknown) => ({
  setback: { offline: transport.meansOffline(error) },
});

/** Any other answer is about the moment, not the file: 400 is a body that broke off. */
const refusesFile = [409, 413, 415, 422];

function readReply(body: string): { id?: string; problems?: JobProblem[] } {
  try {
    return { ...(JSON.parse(body) as object) };
  } catch {
    return {};
  }
}

type UploadOutcome = { uploaded: true } | { problem: string } | { setback: Setback };

export async function uploadFile(
  ports: Ports,
  upload: Omit<Upload, 'content'>,
): Promise<UploadOutcome> {
  try {
    const content = await ports.storage.getFile(storedName(upload.file));
    if (!content) return { problem: fileGone };
    const { status, body, retryAfterSeconds } = await ports.transport.upload({
      ...upload,
      content,
    });
    const { id, problems: [problem] = [] } = readReply(body);
    // A hotel's sign-in page answers 200 too.
    if (status < 300 && id === upload.file.id) return { uploaded: true };
    if (!refusesFile.includes(status)) return { setback: { retryAfterSeconds } };
    if (problem) return { problem: problem.code };
    // A proxy refuses in its own words.
    return status === 413 ? { problem: 'FILE_TOO_LARGE' } : { setback: {} };
  } catch (error) {
    return setbackFrom(ports, error);
  }
}

type SubmitOutcome =
  { result: unknown } | { problems: readonly JobProblem[] } | { setback: Setback };

export async function submitJob(ports: Ports, kind: JobKind, job: Job): Promise<SubmitOutcome> {
  try {
    const { result, problems } = await kind.submit(ports.transport.request, {
      id: job.id,
      input: job.input,
      attachmentIds: job.files.map(({ id }) => id),
    });
    const throttled = problems.find(({ code }) => code === 'TOO_MANY_REQUESTS');
    if (throttled) return { setback: { retryAfterSeconds: throttled.retryAfterSeconds } };
    if (problems.length > 0) return { problems };
    return result === null ? { setback: {} } : { result };
  } catch (error) {
    return setbackFrom(ports, error);
  }
}
