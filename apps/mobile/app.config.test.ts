function loadConfig(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { ...environment } as NodeJS.ProcessEnv);
  jest.isolateModules(() => jest.requireActual('./app.config'));
}

afterEach(() => jest.restoreAllMocks());

test('accepts an HTTPS server address', () => {
  expect(() => loadConfig({ EXPO_PUBLIC_API_URL: 'https://example.com' })).not.toThrow();
});

test('refuses an HTTP server address', () => {
  expect(() => loadConfig({ EXPO_PUBLIC_API_URL: 'http://example.com' })).toThrow(
    'EXPO_PUBLIC_API_URL must start with https://, but is http://example.com',
  );
});

test('accepts an HTTP server address when ALLOW_HTTP_API_URL is 1', () => {
  expect(() =>
    loadConfig({ EXPO_PUBLIC_API_URL: 'http://example.com', ALLOW_HTTP_API_URL: '1' }),
  ).not.toThrow();
});

test('refuses a production build without a server address', () => {
  expect(() => loadConfig({ EAS_BUILD_PROFILE: 'production' })).toThrow('EXPO_PUBLIC_API_URL must be set');
});
