/** A refusal that the caller can act on. Its message is shown to users as it stands. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const invalid = (message: string, code = 'invalid') => new Refusal(400, code, message);
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue');
export const forbidden = (message: string, code = 'forbidden') => new Refusal(403, code, message);
export const notFound = (what: string) => new Refusal(404, 'not_found', `${what} not found`);
export const conflict = (message: string, code = 'conflict') => new Refusal(409, code, message);
export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);
export const tooMany = (message: string) => new Refusal(429, 'too_many', message);

/** A problem with the operator's settings or files. Commands print it without a stack trace. */
export class OperatorError extends Refusal {
  constructor(message: string) {
    super(400, 'unusable', message);
  }
}

/** Ends a command that failed. */
export function exitWith(error: unknown): never {
  console.error(error instanceof Refusal ? error.message : error);
  process.exit(1);
}
