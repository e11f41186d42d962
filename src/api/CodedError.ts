/** An expected failure. Callers branch on `code`; `message` is for developers. */
export class CodedError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns `error.code` if it is one of `knownCodes`, and null for any other thrown value. */
export function getErrorCode<Code extends string>(
  error: unknown,
  knownCodes: readonly Code[],
): Code | null {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return knownCodes.find((knownCode) => knownCode === code) ?? null;
}
