// The JSON logger. An error's message can quote user input, so it is never logged.
import { pino, type LevelWithSilent, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  /** A SQLSTATE, a system error code or a nodemailer code. */
  code?: string;
  /** An SMTP status. */
  responseCode?: number;
  frames?: string[];
}

export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, responseCode } = error as Partial<ErrorSummary>;
  const frames = error.stack
    ?.replace(error.message, '')
    .match(/(?<=^ +at ).+/gm);
  return {
    type: error.constructor.name,
    code,
    responseCode,
    frames: frames ?? [],
  };
}

/** Log a caught value under the key `error`. */
export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { error: summarizeError } });
}
