/** The database could not be reached or gave no answer, so a write's outcome is unknown. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    // A refused connection to a name with several addresses has a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`The database is not answering: ${message || code}`, { cause });
  }
}

/** Whether `error` is the database upholding the named constraint or unique index. */
export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}

export function isLockTimeout(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === '55P03';
}
