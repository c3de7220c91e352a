/** Why a call to the server failed. */
export interface Failure {
  /** Null when no answer came from the server. */
  status: number | null;
  code: string;
  message: string;
}

export const UNREACHABLE: Failure = {
  status: null,
  code: 'unreachable',
  message: 'This needs a connection, and the server cannot be reached.',
};

const fieldOf = (error: unknown, name: keyof Failure) =>
  (error as Partial<Failure> | undefined)?.[name];

export const hasCode = (error: unknown, code: string): boolean => fieldOf(error, 'code') === code;

export const isUnreachable = (error: unknown): boolean => hasCode(error, UNREACHABLE.code);

export const messageOf = (error: unknown): string =>
  String(fieldOf(error, 'message') || 'Something went wrong. Try again.');
