const ERROR_NAME = /^[A-Za-z]*Error$/;
const STACK_FRAME = /^ +at ([\w$#.<>]+) \(.*:(\d+):(\d+)\)$/gm;

/**
 * Returns an Error with only the type and the code positions of `error`. Its message and its other
 * properties are dropped, because they can quote a text, a name, a number or a file name.
 */
export function redactError(error) {
  const { name, message, stack } = error instanceof Error ? error : {};
  const redactedError = new Error(ERROR_NAME.test(name) ? name : 'Error');
  // `stack` starts with `message`, whose lines can have the form of frames.
  const frames = [...String(stack).replace(`: ${message}`, '').matchAll(STACK_FRAME)].map(
    ([, functionName, line, column]) => `    at ${functionName} (bundle:${line}:${column})`,
  );
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
