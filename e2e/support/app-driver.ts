import { authRoutes } from '@guide/core/contracts/accounts';
import type { Coordinates, LocationFix } from '@guide/core/geo';
import type { Language } from '@guide/core/text';
import type { BrowserSimulator } from '@guide/mobile/simulator';
import type { Page } from '@playwright/test';
import type { Backend } from './backend';

type StoreName = keyof BrowserSimulator['stores'];
type StoreState<TName extends StoreName> = ReturnType<
  BrowserSimulator['stores'][TName]['getState']
>;

/** The device's state at launch, by stand-in. Permissions are granted unless it says otherwise. */
type LaunchOptions = {
  position?: Coordinates;
  /** By default, the first launch stores the onboarding as completed. */
  shouldKeepOnboarding?: boolean;
} & {
  [TName in StoreName]?: Partial<StoreState<TName>>;
};

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Controls the simulated device on which the app runs in `page`. */
export function createAppDriver(page: Page, { server, getAppUrl }: Backend) {
  function setState<TName extends StoreName>(name: TName, state: Partial<StoreState<TName>>) {
    return page.evaluate(
      ({ name, state }) =>
        (window.simulator!.stores[name].setState as (state: unknown) => void)(state),
      { name, state },
    );
  }

  let isOnboardingCompleted = false;

  async function completeOnboarding(): Promise<void> {
    // In the workbench, the app runs in a frame.
    const runtimeLoader = await page.waitForFunction(
      () => window.runtimeLoader ?? window.frames[0]?.runtimeLoader,
    );
    await runtimeLoader.evaluate(async (loader) =>
      (await loader!.loadRuntime()).onboarding.completeOnboarding(),
    );
    isOnboardingCompleted = true;
  }

  return {
    page,
    /** Starts the app at `path`. A second call kills it first; the device keeps its state. */
    async launch(
      path = '/',
      { position, shouldKeepOnboarding, ...states }: LaunchOptions = {},
    ): Promise<void> {
      const appUrl = await getAppUrl();
      if (position) {
        // The simulator replaces a fix whose `timestampMs` is 0 with a current one.
        const lastFix = { ...position, timestampMs: 0 } as LocationFix;
        states.location = { ...states.location, lastFix };
      }
      // Another document of the same origin unloads the app and can write its `localStorage`.
      await page.goto(`${appUrl}/settings.json`);
      await page.evaluate((entries) => {
        for (const [name, state] of entries) {
          const storedState = JSON.parse(localStorage.getItem(`simulator.${name}`) ?? '{}');
          localStorage.setItem(`simulator.${name}`, JSON.stringify({ ...storedState, ...state }));
        }
      }, Object.entries(states));
      await page.goto(appUrl + path);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
      if (!shouldKeepOnboarding && !isOnboardingCompleted) await completeOnboarding();
    },
    getState: <TName extends StoreName>(name: TName) =>
      page.evaluate(
        (name: StoreName) => window.simulator!.stores[name].getState(),
        name,
      ) as Promise<StoreState<TName>>,
    setState,
    setForeground: (isInForeground: boolean) => setState('device', { isInForeground }),
    setNetwork: (mode: StoreState<'network'>['mode']) => setState('network', { mode }),
    setPosition: ({ lat, lon }: Coordinates) =>
      page.evaluate((position) => window.simulator!.services.location.emitFixes(position), {
        lat,
        lon,
      }),
    /** Plays `fixes` as fast as the app handles them. The device's clock advances with the drive. */
    playDrive: (fixes: LocationFix[]) =>
      page.evaluate((fixes) => {
        const { drivePlayer, stores } = window.simulator!;
        // A stationary fix, emitted after 5 s of real time, would interrupt the drive on a slow machine.
        stores.sensors.setState({ hasGpsSignal: false });
        drivePlayer.store.setState({ playbackRate: Infinity });
        return drivePlayer.playDrive(fixes);
      }, fixes),
    /** Moves the device's clock and runs its due alarms. `page.clock` also drives the app's timers. */
    advanceClock: (durationMs: number) =>
      page.evaluate((durationMs) => window.simulator!.advanceClock(durationMs), durationMs),
    openNotification: (id: string, target: 'body' | 'action' = 'body') =>
      page.evaluate(
        ({ id, target }) => window.simulator!.services.notifications.openNotification(id, target),
        { id, target },
      ),
    setLanguage: (language: Language) =>
      page.evaluate(async (language) => {
        await (await window.runtimeLoader!.loadRuntime()).settings.updateState({ language });
      }, language),
    /** Runs every sync task, without waiting for `POLL_INTERVAL_MS`. */
    synchronizeData: () =>
      page.evaluate(async () => (await window.runtimeLoader!.loadRuntime()).sync.runAllTasks()),
    /** Signs in with a code from a real e-mail, without the sign-in screen. */
    async signIn(email: string): Promise<void> {
      await server.api.request(authRoutes.createCode, { body: { email } });
      const code = await server.inbox.readSignInCode(email);
      await page.evaluate(
        async (credentials) =>
          (await window.runtimeLoader!.loadRuntime()).session.signIn(credentials),
        { email, code },
      );
    },
  };
}
