import { validateApiUrl } from './api-url';

test.each([undefined, '', 'http://pipit.example', 'pipit.example'])('refuses %j', (apiUrl) => {
  expect(() => validateApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});

test('accepts an https origin with a trailing slash', () => {
  expect(validateApiUrl('https://pipit.example/')).toBe('https://pipit.example');
});
