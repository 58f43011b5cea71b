import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from './crashReporter';

// The real SDK runs from capture to transport. Only `fetch` is replaced.
const DSN = 'https://publickey@sentry.invalid/1';
const PRIVATE_VALUES = {
  position: '0.71234, 1.42468',
  note: 'thin off the red',
  opponent: 'Ayşe Yılmaz',
  email: 'player@example.com',
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(' ');
const fetchMock = jest.fn();
let reporter;

/** Creates an error with the stack format of a Hermes release build. */
function createError(message, members = {}) {
  return Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n    at solvePosition (address at index.android.bundle:1:4821)`,
    ...members,
  });
}

async function getRequestBodies() {
  await new Promise(resolve => setTimeout(resolve));
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

async function getSentEvent() {
  const [body] = await getRequestBodies();
  return JSON.parse(body.split('\n')[2]);
}

async function expectOneEventWithoutPrivateValues() {
  const bodies = await getRequestBodies();
  expect(bodies).toHaveLength(1);
  for (const value of Object.values(PRIVATE_VALUES)) {
    expect(bodies[0]).not.toContain(value);
  }
}

beforeAll(() => {
  global.fetch = fetchMock;
  let globalHandler = () => {};
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => (globalHandler = handler),
  };
});

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response());
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().clear();
  reporter = createCrashReporter({dsn: DSN, appVersion: '1.2.3'});
});

afterEach(() => Sentry.close());

it('sends the error type, the stack, the release and the visited screens', async () => {
  reporter.recordNavigation('Solve');
  reporter.captureError(createError('failed'));

  expect(await getSentEvent()).toMatchObject({
    release: 'railsight@1.2.3',
    breadcrumbs: [{category: 'navigation', data: {to: 'Solve'}}],
    exception: {
      values: [
        {
          type: 'TypeError',
          stacktrace: {
            frames: [
              {
                filename: 'app:///index.android.bundle',
                function: 'solvePosition',
                colno: 4821,
              },
            ],
          },
        },
      ],
    },
  });
});

it.each([
  ['the message', () => createError(PRIVATE_TEXT)],
  [
    'message lines that resemble frames',
    () =>
      createError(
        Object.values(PRIVATE_VALUES)
          .map(value => `\n    at ${value} (${value}:1:2)`)
          .join(''),
      ),
  ],
  ['the error name', () => createError('failed', {name: PRIVATE_TEXT})],
  [
    'the cause',
    () => createError('failed', {cause: createError(PRIVATE_TEXT)}),
  ],
  ['error properties', () => createError('failed', {config: PRIVATE_VALUES})],
  ['a thrown string', () => PRIVATE_TEXT],
  ['a thrown object', () => ({...PRIVATE_VALUES, [PRIVATE_VALUES.email]: 1})],
])('omits private values in %s', async (_description, createThrownValue) => {
  reporter.captureError(createThrownValue());

  await expectOneEventWithoutPrivateValues();
});

it('omits private values in an unhandled error', async () => {
  await ErrorUtils.getGlobalHandler()(createError(PRIVATE_TEXT), true);

  await expectOneEventWithoutPrivateValues();
});

it('omits private values that other code adds to the scope', async () => {
  Sentry.setUser({email: PRIVATE_VALUES.email});
  Sentry.setExtra('record', PRIVATE_VALUES);
  Sentry.setContext('record', PRIVATE_VALUES);
  Sentry.setTag('opponent', PRIVATE_VALUES.opponent);
  Sentry.addBreadcrumb({category: 'console', message: PRIVATE_TEXT});
  reporter.captureError(createError('failed'));

  await expectOneEventWithoutPrivateValues();
});

it('sends nothing without an error', async () => {
  reporter.recordNavigation('Home');

  expect(await getRequestBodies()).toEqual([]);
});

it('sends nothing without a DSN', async () => {
  createCrashReporter({dsn: undefined, appVersion: '1.2.3'}).captureError(
    createError('failed'),
  );

  expect(await getRequestBodies()).toEqual([]);
});

it('drops the event without a retry when the network fails', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  reporter.captureError(createError('failed'));

  expect(await getRequestBodies()).toHaveLength(1);
});
