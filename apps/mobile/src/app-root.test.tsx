import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInThisContext } from 'node:vm';
import { HOUR_MS } from '@guide/core/time';
import { createTestRoad, encodeTestRoads } from '@guide/streets/test';
import { afterAll, afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  getAllScheduledNotificationsAsync,
  getNotificationCategoriesAsync,
} from 'expo-notifications';
// This import prepares expo-linking for Jest, so it precedes the router's.
import { getMockContext } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { isTaskDefined } from 'expo-task-manager';
import { Platform, Text, View } from 'react-native';
import MapView from 'react-native-maps';
import { createFakeSecureStorage } from '../dev/stand-ins/fake-secure-storage';
import { countConstructions } from '../test/count-constructions';
import {
  createMemberRecords,
  startMemberServer,
  type MemberRecords,
  type MemberServer,
} from '../test/routes/member-records';
import { createRouteCases } from '../test/routes/route-cases';
import { createTestDataset } from '../test/test-dataset';
import { createTestPlace } from '@guide/replica/test';
import { AppRoot } from './app-root';
import { createLibsqlDriver } from '@guide/replica/node';
import { createExpoPlatformServices } from './platform/expo-platform-services';
import { getNativeMap } from './platform/map/native-map';
import { ExpoBarcodeScanner } from './platform/scanner/expo-barcode-scanner';
import { createAppRuntime } from './runtime/create-app-runtime';
import { createRuntimeLoader } from './runtime/runtime-loader';

const API_URL = 'https://server.invalid';
const PLACE = createTestPlace('pharmacy', 100, { hours: 'Mo-Fr 08:00-18:00' });
const PHARMACIES = [
  'Mo-Fr 07:30-19:30; Sa 08:00-13:00; PH off',
  'Mo,We 08:00-12:00,13:00-17:00; week 01-53/2 Sa 09:00-12:00',
  'Apr-Sep 06:00-02:00; Oct-Mar 09:00-17:00; Dec 24-26 off',
  'H-P 7.30-18, Szo 9-13, V zárva',
  'Mo-Su 00:00-24:00 open "ügyelet"',
].map((hours, index) => createTestPlace(`Patika ${index}`, 200 + index, { hours }));
/** Per route. The router itself compiles a pattern for each route file at every navigation. */
const MAX_CONSTRUCTION_COUNTS = { regExpCount: 500, intlCount: 10 };
const STREET_FILE = encodeTestRoads([createTestRoad('0,0 100,0')]);

configure({ asyncUtilTimeout: 30_000 });

const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'guide-device-'));
const reportedErrors: unknown[] = [];
const productionServices = createExpoPlatformServices(
  { apiUrl: API_URL },
  {
    manifest: null,
    publicDatabaseModuleId: 0,
    streetFileModuleId: 0,
    addressFileModuleId: 0,
    licenseFileModuleId: 0,
  },
);
/** Node's own, which jest-expo replaces inside the sandbox. */
const nodeFetch: typeof fetch = runInThisContext('fetch');
/** `null` while the phone is offline. */
let serverUrl: string | null = null;
const runtimeLoader = createRuntimeLoader({
  ...productionServices,
  // jest-expo has no working SQLite, network, random numbers or location permission.
  createUuid: randomUUID,
  location: { ...productionServices.location, getPermission: async () => 'granted' },
  databases: createLibsqlDriver(databaseDirectory),
  dataset: createTestDataset(
    databaseDirectory,
    { places: [PLACE, ...PHARMACIES], streetFile: STREET_FILE },
    0,
  ),
  fetch: (url, init) =>
    serverUrl
      ? nodeFetch(url.replace(API_URL, serverUrl), init)
      : Promise.reject(new TypeError('Network request failed')),
  reportError: (error) => void reportedErrors.push(error),
});

afterEach(() => expect(reportedErrors.splice(0)).toEqual([]));

test('the drive task is defined before any screen exists', () => {
  expect(isTaskDefined('drive-location-updates')).toBe(true);
});

test('a reminder reaches the system with its time, button and paths, unless it is overdue', async () => {
  const { notifications } = productionServices;
  const paths = { path: '/parking', actionPath: '/parking?stop=1' };
  const reminder = {
    ...paths,
    channel: 'parking',
    title: 'Title',
    body: 'Body',
    actionLabel: 'Leállítás',
  } as const;
  const triggerTimeMs = Date.now() + HOUR_MS;

  await notifications.scheduleNotification({ ...reminder, id: 'parking-end', triggerTimeMs });
  await notifications.scheduleNotification({
    ...reminder,
    id: 'parking-warning',
    triggerTimeMs: 1,
  });

  const [category] = await getNotificationCategoriesAsync();
  expect(category).toMatchObject({
    identifier: expect.stringMatching(/^\w+$/),
    actions: [{ buttonTitle: 'Leállítás' }],
  });
  expect(await getAllScheduledNotificationsAsync()).toMatchObject([
    {
      identifier: 'parking-end',
      content: {
        data: paths,
        categoryIdentifier: category?.identifier,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', timestamp: triggerTimeMs, channelId: 'parking' },
    },
  ]);
  await notifications.cancelNotifications('parking-');
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});

test.each(['sms:+12025550100', 'intent://example.com', 'javascript:void(0)'])(
  'rejects the URL %s',
  async (url) => {
    await expect(productionServices.links.openUrl(url)).rejects.toThrow(RangeError);
  },
);

describe('on the production services', () => {
  const routeContext = getMockContext(path.join(__dirname, 'app'));

  beforeAll(async () => {
    // Jest compiles on demand, which would otherwise count against the timeouts of the queries.
    routeContext.keys().forEach(routeContext);
    await (await runtimeLoader.loadRuntime()).onboarding.completeOnboarding();
  });

  afterAll(async () => {
    await (await runtimeLoader.loadRuntime()).dispose();
    rmSync(databaseDirectory, { recursive: true });
  });

  async function renderApp(context = routeContext, expectedText = 'Discover'): Promise<void> {
    render(
      <AppRoot
        runtimeLoader={runtimeLoader}
        routeContext={context}
        mapComponent={getNativeMap()}
        scannerComponent={ExpoBarcodeScanner}
      />,
    );
    await screen.findByText(expectedText);
  }

  /** A string outside <Text> renders in a browser, but not in React Native. */
  function findStringsOutsideText() {
    return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text')
      .flatMap(({ children }) => children)
      .filter((child) => typeof child === 'string');
  }

  /** Maps and barcodes mount only once they have a size. */
  async function emitLayoutEvents(): Promise<void> {
    await act(async () => {
      const layout = { x: 0, y: 0, width: 390, height: 700 };
      for (const view of screen.UNSAFE_getAllByType(View)) {
        view.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
      }
    });
  }

  async function expectFewConstructions(routePath: string, openRoute: () => Promise<void>) {
    const { regExpCount, intlCount } = await countConstructions(openRoute);
    const isWithinLimits =
      regExpCount <= MAX_CONSTRUCTION_COUNTS.regExpCount &&
      intlCount <= MAX_CONSTRUCTION_COUNTS.intlCount;
    expect(isWithinLimits ? null : { routePath, regExpCount, intlCount }).toBeNull();
  }

  async function openTab(name: string): Promise<void> {
    await userEvent.press(screen.getByText(name));
    expect(await screen.findByRole('heading', { name })).toBeVisible();
    expect(findStringsOutsideText()).toEqual([]);
  }

  test('the first launch leads through three steps to the map', async () => {
    const { onboarding } = await runtimeLoader.loadRuntime();
    onboarding.store.setState(onboarding.store.getInitialState());
    await renderApp(routeContext, 'Traffic Guide');
    for (const [index, name] of ['Continue', 'Continue', 'Let’s go'].entries()) {
      await screen.findByLabelText(`Step ${index + 1} of 3`);
      expect(findStringsOutsideText()).toEqual([]);
      await act(async () => fireEvent.press(screen.getByRole('button', { name })));
    }
    expect(await screen.findByRole('button', { name: 'Drive mode' })).toBeVisible();
  });

  test('every tab opens', async () => {
    await renderApp();
    expect(await screen.findByRole('button', { name: 'Drive mode' })).toBeVisible();
    for (const name of ['Parking', 'Cards', 'Discover', 'Account']) await openTab(name);
  });

  test('iOS mounts its map, and Android without a Maps key mounts none', async () => {
    await renderApp();
    await emitLayoutEvents();
    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('every other route renders for an offline guest', async () => {
    const routePaths = routeContext
      .keys()
      .filter((fileName) => !/\(tabs\)|_layout|native-intent/.test(fileName))
      .map((fileName) => fileName.replace(/^\.|(\/index)?\.tsx$/g, ''))
      .map((pattern) => pattern.replace('[category]', 'pharmacy').replace('[id]', PLACE.id));
    await renderApp();
    for (const routePath of routePaths) {
      await expectFewConstructions(routePath, async () => {
        await act(async () => router.push(routePath));
      });
      const faults = [...reportedErrors, ...findStringsOutsideText()];
      expect({ routePath, faults }).toEqual({ routePath, faults: [] });
      await act(async () => router.dismissTo('/'));
    }
  });

  test('"Open now" and the opening states of a list compile no pattern per place', async () => {
    await renderApp();
    await expectFewConstructions('/categories/pharmacy', async () => {
      await act(async () => router.push('/categories/pharmacy'));
      await emitLayoutEvents();
      await screen.findAllByText(/^Open 24 hours/);
      await userEvent.press(screen.getByText('Open now'));
      await waitFor(() => expect(screen.queryAllByText(/^Closed/)).toEqual([]));
    });
  });

  test('a screen that throws leaves the other tabs usable, and can be retried', async () => {
    const error = new Error('Render failed');
    let isFailing = true;
    function FailingScreen() {
      if (isFailing) throw error;
      return <Text>Recovered</Text>;
    }
    const loadRoute = (fileName: string) =>
      fileName === './(tabs)/index.tsx' ? { default: FailingScreen } : routeContext(fileName);
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp(Object.assign(loadRoute, routeContext));
    errorLog.mockRestore();

    await openTab('Parking');
    await userEvent.press(screen.getByText('Map'));
    isFailing = false;
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByText('Recovered')).toBeVisible();
    expect(reportedErrors.splice(0)).toEqual([error]);
  });

  describe('as a member', () => {
    let server: MemberServer;
    let records: MemberRecords;

    beforeAll(async () => {
      server = await startMemberServer();
      const otherDirectory = mkdtempSync(path.join(databaseDirectory, 'other-'));
      const otherRuntime = await createAppRuntime({
        ...runtimeLoader.platform,
        apiUrl: server.records.url,
        fetch: nodeFetch,
        databases: createLibsqlDriver(otherDirectory),
        dataset: createTestDataset(otherDirectory, {}, 0),
        secureStorage: createFakeSecureStorage(),
      });
      records = await createMemberRecords(server, {
        runtime: await runtimeLoader.loadRuntime(),
        otherRuntime,
        setOnline: (isOnline) => (serverUrl = isOnline ? server.records.url : null),
      }).finally(otherRuntime.dispose);
    });

    afterAll(() => server.stopServer());

    function isTextShown(text: string): boolean {
      const queries = [
        screen.queryAllByText,
        screen.queryAllByDisplayValue,
        screen.queryAllByLabelText,
      ];
      return queries.some((queryAll) => queryAll(text, { exact: false }).length > 0);
    }

    test('every route has a case in route-cases.ts', () => {
      const routePatterns = routeContext
        .keys()
        .filter((fileName) => !/_layout|native-intent/.test(fileName))
        .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
      expect(Object.keys(createRouteCases(records)).sort()).toEqual(routePatterns.sort());
    });

    test('every route shows its form or record', async () => {
      await renderApp();
      for (const [pathname, routeCases] of Object.entries(createRouteCases(records))) {
        for (const [expectedText, params] of routeCases) {
          await expectFewConstructions(pathname, async () => {
            await act(async () => router.push({ pathname, params }));
            await emitLayoutEvents();
            await waitFor(() => {
              if (reportedErrors.length === 0 && !isTextShown(expectedText))
                throw new Error(`${pathname} does not show "${expectedText}"`);
            });
            await emitLayoutEvents();
          });
          const faults = [...reportedErrors, ...findStringsOutsideText()];
          expect({ pathname, faults }).toEqual({ pathname, faults: [] });
          await act(async () => (router.canDismiss() ? router.dismissAll() : router.navigate('/')));
        }
      }
    });
  });
});
