/** Runs each phone entry with the real device adapters. Only native modules are mocked. */
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';

// Loaded now, so that compiling it does not count against a test's timeout.
import './src/App';
import { resolveApiUrl } from './src/api/client';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

async function renderRootComponent() {
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findByRole('button', { name: 'ล็อกอินด้วย LINE' }, { timeout: 20_000 });
}

test('the production entry starts with the configured server', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'a'.repeat(32);

  await import('./index');
  await renderRootComponent();

  expect(resolveApiUrl('/me')).toBe('https://api.example.com/me');
});

test("the development entry starts with the server on its bundler's host", async () => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://bundler.test:8081/index.bundle' });

  await import('@tamnat/dev');
  await renderRootComponent();

  expect(resolveApiUrl('/me')).toBe('http://bundler.test:8000/me');
});
