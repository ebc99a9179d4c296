import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

test.each([
  ['(503) 555-0148', 'tel:5035550148'],
  ['+81 90 0000 0000', 'tel:+819000000000'],
  ['０９０ー００００ー１２３４', 'tel:09000001234'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+49) 30 000000', 'tel:+4930000000'],
  ['555-0148 ext. 12', 'tel:5550148'],
])('the phone number %s is dialled as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test('an e-mail address cannot add a header to the message', () => {
  expect(buildEmailUrl('ann@example.com?bcc=x')).toBe('mailto:ann@example.com%3Fbcc%3Dx');
});
