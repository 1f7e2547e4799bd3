import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { listUnsupportedClassNames, setUpNativeStyles } from './support/native-styles';
import { createSampleAccount, startSimulatedRuntime } from './support/sample-account';
import { Simulation } from '../../../dev/simulation/simulation';
import { AppRoot } from '../../src/app-root';
import { pendingSelections } from '../../src/components/media/pickers';
import palettes from '../../src/constants/colors.json';
import { SECOND_MS } from '../../src/constants/time';
import { codeRequested } from '../../src/redux/account-slice';
import { settingsChanged } from '../../src/redux/settings-slice';
import { startRinging } from '../simulation/calls';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  createURL: (path) => `pipit://${path}`,
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.config') },
}));

const ROUTE_MODULES = getMockContext('client/app');
const FILE_PATHS_BY_ROUTE = new Map(
  ROUTE_MODULES.keys()
    .filter((filePath) => !/_layout|\+native-intent/.test(filePath))
    .map((filePath) => [filePath.replace(/^\.\/|\(\w+\)\/|\.js$/g, ''), filePath]),
);

const simulation = new Simulation();
let runtime;
let sample;
let consoleCalls;

const getChatParams = () => ({ conversationId: sample.bob.userId });
const getGroupParams = () => ({ conversationId: sample.groupId });
const getMessageParams = (kind) => ({
  ...getChatParams(),
  messageId: sample.sentMessages[kind].id,
});

// Each row is `[route, expectedText, prepareRoute]`. `prepareRoute` returns the route's params.
const SIGNED_OUT_ROUTES = [
  ['welcome', 'Welcome to Pipit'],
  ['verify-code', /202 555 0100/, requestCode],
];
const SIGNED_IN_ROUTES = [
  ['index', 'Harvest'],
  ['+not-found', 'Harvest'],
  ['calls', 'Bob'],
  ['chats/[conversationId]/index', 'report.pdf', getChatParams],
  ['chats/[conversationId]/index', /Ready at noon/, getGroupParams],
  ['chats/[conversationId]/add-members', 'Add to group', getGroupParams],
  ['chats/[conversationId]/camera', 'Photo', getChatParams],
  ['chats/[conversationId]/contact-info', 'Safety number', getChatParams],
  ['chats/[conversationId]/forward', 'Harvest', () => getMessageParams('image')],
  ['chats/[conversationId]/group-info', 'Carol', getGroupParams],
  ['chats/[conversationId]/location', /38\.8895/, getChatParams],
  ['chats/[conversationId]/messages/[messageId]', 'Bob', () => getMessageParams('text')],
  ['chats/[conversationId]/preview', 'Data saver', selectPhoto],
  ['chats/[conversationId]/shared-media', 'Documents', getChatParams],
  ['chats/[conversationId]/viewer', 'You', () => getMessageParams('image')],
  ['chats/[conversationId]/viewer', /You/, () => getMessageParams('video')],
  ['data-usage', 'Messages'],
  ['dial-out', '$5.00'],
  ['new-chat', 'New group'],
  ['new-group', 'Bob'],
  ['safety-number/[userId]', /\d{5}/, () => ({ userId: sample.bob.userId })],
  ['settings/index', 'Alice'],
  ['settings/auto-download', 'Auto-download'],
  ['settings/blocked', 'Carol'],
  ['settings/delete-account', 'Delete account'],
  ['settings/notifications', 'Notifications'],
  ['settings/profile', 'Save'],
  ['settings/safety-numbers', 'Bob'],
  ['settings/storage', 'Bob'],
  ['top-up', '$5.00'],
  ['type-number', 'Type a number'],
  // Last, because a ringing call covers every other route.
  ['call', 'Decline', receiveCall],
];

function requestCode() {
  runtime.store.dispatch(codeRequested('+12025550100'));
}

async function selectPhoto() {
  const { files } = runtime.adapters;
  await files.writeBytes('photo.jpg', 0, new Uint8Array(100));
  const source = { type: 'image', uri: await files.getUri('photo.jpg') };
  pendingSelections.set(sample.bob.userId, [source]);
  return getChatParams();
}

function receiveCall() {
  return startRinging(simulation, sample.bob, runtime.account.identity);
}

/** Completes the queries and requests that the screens have started. */
const settleScreens = () => act(() => simulation.advanceTime(SECOND_MS));

async function renderApp() {
  render(<AppRoot getRuntime={async () => runtime} routes={ROUTE_MODULES} />);
  await settleScreens();
}

async function openRoute(route, params) {
  await renderApp();
  act(() => router.navigate({ pathname: `/${route.replace(/\/?index$/, '')}`, params }));
  await settleScreens();
}

function isRouteMounted(route) {
  const { default: component } = ROUTE_MODULES(FILE_PATHS_BY_ROUTE.get(route));
  return screen.UNSAFE_queryAllByType(component).length > 0;
}

/** A browser shows such a string, but a phone does not. */
function listStringsOutsideText() {
  return screen
    .UNSAFE_getAllByType('View')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

function testRoutes(rows) {
  for (const [route, expectedText, prepareRoute] of rows) {
    test(`${route} renders with ${expectedText}`, async () => {
      await openRoute(route, await prepareRoute?.());
      expect(isRouteMounted(route === '+not-found' ? 'index' : route)).toBe(true);
      expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
      expect(listUnsupportedClassNames()).toEqual([]);
      expect(listStringsOutsideText()).toEqual([]);
      expect(consoleCalls).toEqual([]);
    });
  }
}

setUpNativeStyles();

beforeAll(async () => {
  runtime = await startSimulatedRuntime(simulation);
});

beforeEach(() => {
  consoleCalls = [];
  for (const level of ['log', 'warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      // The drawer library still uses it.
      if (!/^InteractionManager has been deprecated/.test(args[0]))
        consoleCalls.push(args.join(' '));
    });
  }
});

afterAll(async () => {
  await runtime.account.close();
  await simulation.stop();
});

test('every route has a row', () => {
  const coveredRoutes = [...SIGNED_OUT_ROUTES, ...SIGNED_IN_ROUTES].map(([route]) => route);
  expect(new Set(coveredRoutes)).toEqual(new Set(FILE_PATHS_BY_ROUTE.keys()));
});

describe('signed out', () => testRoutes(SIGNED_OUT_ROUTES));

describe('signed in', () => {
  const DIAL_OUT_URL = 'pipit://dial-out?number=%2B19005550100';

  beforeAll(async () => {
    sample = await createSampleAccount(simulation, runtime);
  });

  test('a link that launches the app opens Chats', async () => {
    getLinkingURL.mockReturnValueOnce(DIAL_OUT_URL);
    Linking.getInitialURL.mockResolvedValueOnce(DIAL_OUT_URL);
    await renderApp();
    expect(screen.getByText('Harvest')).toBeVisible();
    expect(isRouteMounted('dial-out')).toBe(false);
  });

  test('a link does not navigate the running app', async () => {
    await renderApp();
    const [, handleLink] = addEventListener.mock.lastCall;
    await act(() => handleLink({ url: DIAL_OUT_URL }));
    expect(isRouteMounted('dial-out')).toBe(false);
  });

  test('a colour class follows a change of the appearance', async () => {
    await renderApp();
    await act(async () => runtime.store.dispatch(settingsChanged({ appearance: 'dark' })));
    const button = screen.getByRole('button', { name: 'New chat' });
    expect(button).toHaveStyle({ backgroundColor: palettes.dark.primary });
  });

  test.each(['index', 'viewer'])("a chat's %s has no full-screen back swipe", async (name) => {
    await openRoute(`chats/[conversationId]/${name}`, getMessageParams('image'));
    expect(screen.UNSAFE_queryAllByProps({ fullScreenSwipeEnabled: false })).not.toHaveLength(0);
  });

  testRoutes(SIGNED_IN_ROUTES);
});
