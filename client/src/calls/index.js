import { CallManager } from './call-manager';

/** Adds `calls` to `context`. */
export function attachCalls(context) {
  context.calls = new CallManager();
}
