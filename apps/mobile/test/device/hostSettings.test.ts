function settingsBuiltWith(serverUrl) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  jest.resetModules();
  return require('../../src/device/hostSettings').hostSettings;
}

afterEach(() => delete process.env.EXPO_PUBLIC_SERVER_URL);

test('a phone takes its server from the build, and is never a demo', () => {
  expect(settingsBuiltWith('https://parchi.example')).toEqual({
    serverUrl: 'https://parchi.example',
    demo: false,
    seedUrl: null,
  });
});

test('a blank address means no server', () => {
  expect(settingsBuiltWith('').serverUrl).toBeNull();
});
