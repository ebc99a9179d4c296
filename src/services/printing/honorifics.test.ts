import { addHonorific } from './honorifics';

test.each([
  ['見本 花子', '様', '見本 花子 様'],
  ['株式会社見本', '御中', '株式会社見本 御中'],
  ['高砂殿', '御中', '高砂殿 御中'],
  ['Ann Lee', 'Dr', 'Dr Ann Lee'],
  ['Ann Lee', 'Esq.', 'Ann Lee Esq.'],
  ['Drew Mills', 'Mr', 'Mr Drew Mills'],
  ['Ann Lee', '', 'Ann Lee'],
])('%s with "%s" is %s', (name, honorific, expectedName) => {
  expect(addHonorific(name, honorific)).toBe(expectedName);
});

test.each([
  ['見本 花子様', '様'],
  ['株式会社見本　御中', '様'],
  ['見本先生', '様'],
  ['Dr. Ann Lee', 'Ms'],
  ['Mr Tom Lee', '様'],
  ['Rev Ann Lee', 'Rev'],
])('%s does not get "%s" as a second honorific', (name, honorific) => {
  expect(addHonorific(name, honorific)).toBe(name);
});
