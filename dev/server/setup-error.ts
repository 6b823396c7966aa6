/** Something on this computer needs attention. The message says what, so it needs no stack trace. */
export class SetupError extends Error {}
