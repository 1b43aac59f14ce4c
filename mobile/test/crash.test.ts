// The Firebase library runs as it ships; only its native half is replaced.
const CARD = '6035710000000018';
const IDS = { userId: 'user-1', merchantId: 'merchant-1' };

const settled = () => new Promise((resolve) => setTimeout(resolve, 20));

function launch({ firebase }) {
  jest.resetModules();
  const sent = jest.fn(async () => null);
  const natives = {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      ...Object.fromEntries(
        ['recordErrorPromise', 'logPromise', 'setUserId', 'setAttribute'].map((method) => [
          method,
          (...args) => sent(method, ...args),
        ]),
      ),
    },
  };
  const { TurboModuleRegistry } = require('react-native');
  const find = TurboModuleRegistry.get;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name.includes('RNFB') ? firebase && natives[name] : find(name)));

  const endApp = jest.fn();
  ErrorUtils.setGlobalHandler(endApp);
  const crash = require('@/lib/crash');
  crash.startCrashReports();
  return { ...crash, sent, endApp, everythingSent: () => JSON.stringify(sent.mock.calls) };
}

afterEach(() => {
  globalThis.__DEV__ = true;
  delete globalThis.HermesInternal;
});

test('without Firebase, the app runs, sends nothing and keeps its own handler', async () => {
  const app = launch({ firebase: false });
  app.identifyForCrashReports(IDS);
  app.reportProblem(new Error('anything'));
  await settled();
  expect(app.sent).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(app.endApp);
});

test('only the two ids are attached, and sign-out clears them', () => {
  const app = launch({ firebase: true });
  app.identifyForCrashReports(IDS);
  app.identifyForCrashReports(null);
  expect(app.sent.mock.calls).toEqual([
    ['setUserId', 'user-1'],
    ['setAttribute', 'merchantId', 'merchant-1'],
    ['setUserId', ''],
    ['setAttribute', 'merchantId', ''],
  ]);
});

test('a problem is recorded without the numbers in its message or stack', async () => {
  const app = launch({ firebase: true });
  const error = new Error(`No account for (202) 555-0143 or ${CARD}`);
  error.stack += `\n    at lookUp (https://gift.example.com/cards/${CARD}:1:20)`;
  app.reportProblem(error);
  await settled();
  expect(app.everythingSent()).toContain('0143 or ••••0018');
  expect(app.everythingSent()).toContain('lookUp');
  expect(app.everythingSent()).not.toMatch(/603571|555-0143/);
});

test.each([
  ['an error', new TypeError(`Bad card ${CARD}`, { cause: CARD })],
  ['text', `Bad card ${CARD}`],
  ['an object', { toString: () => CARD }],
])('a crash on %s is scrubbed before the library or the system sees it', async (_, thrown) => {
  const app = launch({ firebase: true });
  await ErrorUtils.getGlobalHandler()(thrown, true);
  expect(app.sent).toHaveBeenCalledWith('recordErrorPromise', expect.anything());
  expect(app.everythingSent()).not.toContain(CARD);

  const [passedOn, isFatal] = app.endApp.mock.calls[0];
  expect(isFatal).toBe(true);
  expect(`${passedOn.message} ${passedOn.stack} ${passedOn.cause}`).not.toContain(CARD);
});

test("a release build records Hermes' unhandled rejections, scrubbed", async () => {
  const enablePromiseRejectionTracker = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  globalThis.__DEV__ = false;
  const app = launch({ firebase: true });
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, new Error(`Lost ${CARD}`));
  await settled();
  expect(app.everythingSent()).toContain('Lost ••••0018');
  expect(app.everythingSent()).not.toContain(CARD);
});
