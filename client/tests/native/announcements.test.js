import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../src/components/ui/banner';
import { TextField } from '../../src/components/ui/text-field';
import { ThemeScope } from '../../src/components/ui/theme';

function listAnnouncements(element) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  render(<ThemeScope>{element}</ThemeScope>);
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test.each([
  ['an error banner', Banner, { tone: 'error', message: 'Not saved' }],
  ['the error of a field', TextField, { label: 'Name', error: 'Not saved' }],
])('a screen reader announces %s', (_, Component, props) => {
  expect(listAnnouncements(<Component {...props} />)).toEqual(['Not saved']);
});

test.each([
  ['an informative banner', Banner, { tone: 'info', message: 'Add a second admin' }],
  ['the hint of a field', TextField, { label: 'Name', hint: 'Shown to your contacts' }],
])('%s does not interrupt a screen reader', (_, Component, props) => {
  expect(listAnnouncements(<Component {...props} />)).toEqual([]);
});
