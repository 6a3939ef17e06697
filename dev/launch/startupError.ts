/** A configuration error. Its message is one sentence and is printed without a stack trace. */
export class StartupError extends Error {}
