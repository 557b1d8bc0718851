import {startPhone} from './fakes/phone';

test('a setting is null until it is set, and once all are cleared', async () => {
  const {settings} = startPhone('android').device;
  expect(await settings.get('tab')).toBeNull();

  await settings.set('tab', 'archived');
  expect(await settings.get('tab')).toBe('archived');

  await settings.clear();
  expect(await settings.get('tab')).toBeNull();
});
