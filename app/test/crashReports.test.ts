import type * as CrashReports from '../src/services/crashReports';

const mockCrashlytics = { loaded: jest.fn(), recordError: jest.fn(), uncaught: jest.fn() };
const mockExtra = { hasFirebase: false };
const mockErrorUtils = ErrorUtils;

jest.mock('expo-constants', () => ({ expoConfig: { extra: mockExtra } }));
jest.mock('@react-native-firebase/crashlytics', () => {
  mockCrashlytics.loaded();
  // The real one also takes over uncaught errors when it is first asked for.
  const getCrashlytics = () => mockErrorUtils.setGlobalHandler(mockCrashlytics.uncaught);
  return { getCrashlytics, recordError: (_instance: unknown, error: Error) => void mockCrashlytics.recordError(error) };
});

function startApp(hasFirebase: boolean) {
  mockExtra.hasFirebase = hasFirebase;
  jest.resetModules();
  jest.clearAllMocks();
  return jest.requireActual<typeof CrashReports>('../src/services/crashReports');
}

let globalHandler: ReturnType<typeof ErrorUtils.getGlobalHandler> = () => undefined;
Object.assign(ErrorUtils, {
  getGlobalHandler: () => globalHandler,
  setGlobalHandler: (handler: typeof globalHandler) => (globalHandler = handler),
});

const token = 'q3J-8sLx_0aZpQ7vYt2mWc9dRk4uHn6bEf1gTi5oXyA';
const leaky = `Failed /ws?token=${token} for K7PM 2XQD, k7pm2xqd or ABCDEFGH on +91 98765 43210`;
const hidden = 'Failed /ws?token=[hidden] for [hidden], [hidden] or [hidden] on [hidden]';

test('without Firebase, Crashlytics is never loaded and a report does nothing', () => {
  startApp(false).reportCrash(new Error('boom'));
  expect(mockCrashlytics.loaded).not.toHaveBeenCalled();
});

test('a report keeps its kind and frames, and holds no token, code or phone', () => {
  startApp(true).reportCrash(Object.assign(new TypeError(leaky), { config: { token } }));
  const [sent] = mockCrashlytics.recordError.mock.lastCall as [Error];
  expect([sent.name, sent.message]).toEqual(['TypeError', hidden]);
  expect(sent.stack).toContain('crashReports.test');
  expect(`${sent.stack}${JSON.stringify(sent)}`).not.toContain(token);
});

test('uncaught errors reach Crashlytics cleaned in the same way', () => {
  startApp(true);
  globalHandler(leaky, true);
  expect(mockCrashlytics.uncaught).toHaveBeenCalledWith(expect.objectContaining({ message: hidden }), true);
});
