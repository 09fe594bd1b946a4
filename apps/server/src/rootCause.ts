/** The innermost cause. The errors that wrap it quote the statement with its values. */
export function rootCause(error: Error): Error & { code?: string } {
  const inner = error instanceof AggregateError ? error.errors[0] : error.cause;
  return inner instanceof Error ? rootCause(inner) : error;
}
