/** A mistake in configuration, arguments or an input file. Programs print it without a stack trace. */
export class InputError extends Error {}
