/** A failure that the operator can fix. Entry points print its message as one line. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
