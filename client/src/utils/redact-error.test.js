import { inspect } from 'node:util';

import { redactError } from './redact-error';

function createHermesError(message) {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    '    at parse (native)',
    '    at sendText (address at /var/containers/Pipit.app/main.jsbundle:1:4821)',
  ].join('\n');
  return error;
}

test.each(['', 'Amara +12025550117', 'quoted\n    at Amara (payslip.pdf:202:5550117)'])(
  'only the type and code positions remain of an error with the message %j',
  (message) => {
    expect(redactError(createHermesError(message)).stack).toBe(
      'Error: TypeError\n    at sendText (bundle:1:4821)',
    );
  },
);

test.each([
  ['message', new Error('Amara')],
  ['cause', new Error('failed', { cause: new Error('Amara') })],
  ['name', Object.assign(new Error('failed'), { name: 'Amara' })],
  ['property', Object.assign(new Error('failed'), { fileName: 'Amara.pdf' })],
  ['thrown string', 'Amara'],
])('user data in the %s is removed', (_, error) => {
  expect(inspect(redactError(error), { showHidden: true })).not.toContain('Amara');
});
