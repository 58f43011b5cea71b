import 'testing/nativeEnvironment';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, Dimensions, Modal} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {showToast} from 'components/Toast';
import {createI18n} from 'i18n/createI18n';
import {createMemoryServices} from 'testing/memoryServices';
import {LIMITED_TEXT_SCALE, textVariants} from 'theme/typography';
import {App} from './App';

const {t} = createI18n('en');
const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
const TOAST_TIMEOUT_MS = 6000;
const LAYOUT = {x: 0, y: 0, width: 358, height: 520};

let services: ReturnType<typeof createMemoryServices>;
let consoleError: jest.SpyInstance;

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the layout events on which lists and the editor wait, and runs the due timers. */
async function settleScreen() {
  await advanceTime(100);
  screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout,
  ).forEach(node =>
    act(() => {
      node.props.onLayout({nativeEvent: {layout: LAYOUT}, persist() {}});
    }),
  );
  await advanceTime(100);
}

/** Presses each control in turn. A label is a part of the accessibility label. */
async function pressControls(...labels: string[]) {
  for (const label of labels) {
    const [control] = [
      ...screen.queryAllByLabelText(label),
      ...screen.getAllByLabelText(label, {exact: false}),
    ];
    fireEvent.press(control);
    await settleScreen();
  }
}

function expectRoute(routeName: string) {
  expect(services.crashReporter.recordNavigation).toHaveBeenLastCalledWith(
    routeName,
  );
}

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2026-03-04T12:00:00Z')});
  consoleError = jest.spyOn(console, 'error').mockClear();
  AppState.addEventListener.mockClear();
  Dimensions.set({window: WINDOW});
  services = createMemoryServices();
  render(<App services={services} />);
  await settleScreen();
});

afterEach(async () => {
  // A toast that has not timed out would reappear in the next test.
  await advanceTime(TOAST_TIMEOUT_MS);
  expect(consoleError).not.toHaveBeenCalled();
});

const SOLVE_LABELS = [
  t('common.tabs.Solve'),
  t('solve.examples'),
  t('solve.summaries.corner5'),
];

async function solveExample() {
  await pressControls(...SOLVE_LABELS, t('solve.submit'));
  await advanceTime(2000);
}

test.each([
  ['PracticeSets', [t('common.tabs.Practice'), t('practice.sections.sets')]],
  ['Progress', [t('common.tabs.Progress')]],
  ['History', [t('common.tabs.History')]],
  [
    'DailyPosition',
    [t('home.findShot'), t('solve.summaries.corner5'), t('daily.submit')],
  ],
  ['SystemDetail', [t('practice.weeklyFocus')]],
  ['Drill', [t('home.nextInPlan'), t('common.made')]],
  ['LiveGame', [t('games.live.startTitle'), t('games.live.start')]],
  ['GoalForm', [t('common.tabs.Progress'), t('progress.goals.add')]],
  ['CameraAlign', [t('common.tabs.Solve'), t('camera.title')]],
  ['SignIn', [t('account.offer.title')]],
  ['About', [t('settings.title'), t('settings.about.title')]],
  [
    'Calibration',
    [t('settings.title'), t('tables.title'), t('tables.calibration.start')],
  ],
])('opens %s', async (routeName, labels) => {
  await pressControls(...labels);

  expectRoute(routeName);
});

test('solves a position and plays the shot to its end', async () => {
  await solveExample();
  await pressControls(t('shot.play'));
  const getCueBallStyle = () =>
    getAnimatedStyle(
      screen.getByTestId('moving-ball-0', {includeHiddenElements: true}),
    );
  const startStyle = getCueBallStyle();

  await advanceTime(500);
  expect(getCueBallStyle().transform).not.toEqual(startStyle.transform);

  await advanceTime(15_000);
  expect(screen.getByLabelText(t('shot.play'))).toBeOnTheScreen();
});

test('compares the systems of a solved position', async () => {
  await solveExample();
  await pressControls(t('solution.compare.title'));

  expectRoute('Compare');
});

test('a screen reader moves a slider by one step and hears the value', async () => {
  await solveExample();
  await pressControls(t('solution.whatIf.open'));
  const getSlider = () =>
    screen.getByRole('adjustable', {name: t('shot.speed.title')});
  const stepIndex = getSlider().props['aria-valuenow'];

  fireEvent(getSlider(), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(getSlider()).toHaveAccessibilityValue({now: stepIndex + 1});
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    getSlider().props['aria-valuetext'],
  );
});

test('shows a logged game in History and Progress', async () => {
  await pressControls(t('common.tabs.History'), t('games.log'));
  fireEvent.changeText(screen.getByLabelText(t('games.points')), '15');
  fireEvent.changeText(screen.getByLabelText(t('games.innings')), '20');

  await pressControls(t('common.save'));
  expect(screen.getByLabelText(/0\.750/)).toBeOnTheScreen();

  await pressControls(t('common.tabs.Progress'));
  expect(screen.getByTestId('average')).toHaveTextContent('0.750');
});

test('shows a saved position in History', async () => {
  await solveExample();

  await pressControls(
    t('solution.save.title'),
    t('common.save'),
    t('common.back'),
    t('common.tabs.History'),
  );

  expect(screen.getByText(t('history.untitledPosition'))).toBeOnTheScreen();
});

test('the system font scale enlarges a line only up to its bound', () => {
  act(() => Dimensions.set({window: {...WINDOW, fontScale: 2}}));

  const title = screen.getByText(t('home.title'));
  expect(title).toHaveStyle({
    lineHeight: textVariants.title.lineHeight * LIMITED_TEXT_SCALE,
  });
  expect(title).toHaveProp('allowFontScaling', false);
});

test('a new device language applies on foregrounding, and keeps an unsaved form', async () => {
  await pressControls(t('common.tabs.History'), t('games.log'));
  fireEvent.changeText(screen.getByLabelText(t('games.points')), '15');

  services.device.getLanguageCodes = () => ['tr'];
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );

  const turkishLabel = createI18n('tr').t('games.points');
  expect(screen.getByLabelText(turkishLabel)).toHaveDisplayValue('15');
});

test('a toast moves above a sheet that opens', async () => {
  await pressControls(t('common.tabs.Solve'));
  act(() => showToast('error', 'Sync failed'));

  await pressControls(t('solve.examples'));

  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(modal.getByText('Sync failed')).toBeOnTheScreen();
});

test('the hidden Solve tab announces nothing when the language changes', async () => {
  await pressControls(t('settings.title'), t('settings.language'));
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pressControls('Türkçe');

  expect(
    screen.getByText(createI18n('tr').t('settings.title')),
  ).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

describe('a toast shown while a sheet is open', () => {
  beforeEach(async () => {
    await pressControls(t('common.tabs.Solve'), t('solve.examples'));
    act(() => showToast('error', 'Sync failed'));
  });

  test('appears inside the modal', () => {
    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText('Sync failed')).toBeOnTheScreen();
  });

  test('stays after the sheet closes', async () => {
    await pressControls(t('common.close'));

    expect(screen.getByText('Sync failed')).toBeOnTheScreen();
  });

  test('does not return once it has timed out', async () => {
    await advanceTime(TOAST_TIMEOUT_MS);
    await pressControls(t('common.close'));

    expect(screen.queryByText('Sync failed')).toBeNull();
  });
});

test('reports a crashed screen and returns to Home', async () => {
  const error = new Error('keepAwake.activate failed');
  services.keepAwake.activate = () => {
    throw error;
  };
  consoleError.mockImplementationOnce(() => {});

  await pressControls(t('home.nextInPlan'));
  expect(screen.getByText(t('common.crash.title'))).toBeOnTheScreen();
  expect(services.crashReporter.captureError).toHaveBeenCalledWith(error);
  consoleError.mockClear();

  await pressControls(t('common.crash.action'));
  expectRoute('Home');
  expect(screen.getByLabelText(t('home.findShot'))).toBeOnTheScreen();
});
