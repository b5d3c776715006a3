import { cleanupAsync, configure } from '@testing-library/react-native';

import { resetApp, server } from './app';
import { resetDevice } from './device';
import { networkLink } from './networkLink';
import { setDeviceTime } from '../../support/clock';
import { parseTime } from '../../support/server';

jest.mock('@react-native-community/netinfo', () => require('./device').netInfoMock);
jest.mock('expo-document-picker', () => require('./device').documentPickerMock);
jest.mock('expo-image-manipulator', () => require('./device').imageManipulatorMock);
jest.mock('expo-image-picker', () => require('./device').imagePickerMock);
jest.mock('expo-location', () => require('./device').locationMock);

const START_TIME = parseTime('09:00');

configure({ asyncUtilTimeout: 20_000 });

beforeAll(async () => {
  await server.start();
  await networkLink.start(server.url);
});

beforeEach(async () => {
  // Responses and socket events arrive between a test's steps, where act() can't wrap them.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  setDeviceTime(START_TIME.getTime());
  await server.resetData({ time: START_TIME });
});

afterEach(async () => {
  await cleanupAsync();
  await resetApp();
});

afterAll(async () => {
  networkLink.stop();
  await server.stop();
});
