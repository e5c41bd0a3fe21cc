import { pino, type Logger } from 'pino';

/** JSON on standard error. A database error's other fields can quote a row, so they stay out. */
export const createLog = (level: string): Logger =>
  pino(
    {
      level,
      serializers: {
        err: ({ name, message, stack, code }: Error & { code?: string }) => ({
          name,
          message,
          stack,
          code,
        }),
      },
    },
    process.stderr,
  );
