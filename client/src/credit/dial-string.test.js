import { convertToDialString, describeDialString } from './dial-string';

test.each([
  ['tel:+44 (0)20 7946-0000', '+442079460000'],
  ['\u202a+٤٤ ٢٠ ٧٩٤٦ ٠٠٠٠\u202c', '+442079460000'],
  ['(202) 555-0142 ext. 12', '+12025550142'],
  ['9-1-1', '911'],
  ['020 7946', '0207946'],
  ['See you at 10, room 4', ''],
  ['1'.repeat(21), ''],
])('pasting %j gives %j', (text, expected) => {
  expect(convertToDialString(text, 'US')).toBe(expected);
});

test.each([
  ['02079460000', 'GB'],
  ['011442079460000', 'US'],
  ['00442079460000', 'KE'],
])('%s typed in %s shows the number that will be called', (dialString, homeCountry) => {
  expect(describeDialString(dialString, homeCountry)).toEqual({
    text: '+44 20 7946 0000',
    country: 'GB',
    phoneE164: '+442079460000',
    lineType: 'landline',
  });
});

test.each(['112', '911', '999'])('%s is an emergency number and cannot be called', (dialString) => {
  expect(describeDialString(dialString, 'DE')).toMatchObject({
    isEmergency: true,
    phoneE164: null,
  });
});
