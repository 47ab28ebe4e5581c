import { TurboModuleRegistry } from 'react-native';

import { createAppConfig } from './appConfig';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['file:///var/containers/Nabura.app/main.jsbundle', 'http://localhost:3000'],
])('derives the default API address from the bundle URL %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(createAppConfig({ apiUrl: '' }).apiUrl).toBe(expectedUrl);
});

test('removes the trailing slash of a configured API address', () => {
  const config = createAppConfig({ apiUrl: 'https://api.example.org/', linkHost: 'example.org' });

  expect(config).toMatchObject({ apiUrl: 'https://api.example.org', linkHost: 'example.org' });
});
