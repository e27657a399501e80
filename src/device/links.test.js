import { Linking, Platform } from 'react-native';

import { links } from './links';

jest.mock('react-native-permissions', () => ({}));

const getOpenedUrl = () => Linking.openURL.mock.lastCall[0];

afterEach(() => jest.restoreAllMocks());

test.each([
  ['(503) 555-0142', 'tel:5035550142'],
  ['+1 503.555.0142', 'tel:+15035550142'],
  ['503-555-0142 ext. 12', 'tel:5035550142,12'],
])('calling %s opens %s', async (phone, expectedUrl) => {
  await links.callPhone(phone);

  expect(getOpenedUrl()).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:5035550142&body=Tile%20%26%20grout%3F'],
  ['android', 'sms:5035550142?body=Tile%20%26%20grout%3F'],
])('a text on %s opens %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.composeSms({ phone: '503-555-0142 x12', body: 'Tile & grout?' });

  expect(getOpenedUrl()).toBe(expectedUrl);
});

test('the subject of an e-mail cannot add a header', async () => {
  await links.composeEmail({
    email: 'dana+job@example.com',
    subject: 'Hall&cc=other',
  });

  expect(getOpenedUrl()).toBe(
    'mailto:dana%2Bjob@example.com?subject=Hall%26cc%3Dother',
  );
});

test('an address with a unit number reaches the map whole', async () => {
  await links.openMap('418 Alder St #4');

  expect(getOpenedUrl()).toBe(
    'https://maps.apple.com/?q=418%20Alder%20St%20%234',
  );
});
