import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const BRAND_COLOR = '#007048';

/** docs/phones.md describes each setting. */
const buildSettingsSchema = z.object({
  // Expo sets this NODE_ENV when Gradle, Xcode or EAS bundles a release build.
  STORE_BUILD: z.stringbool().default(() => process.env.NODE_ENV === 'production'),
  APPLICATION_ID: z.string().default('com.example.trafficguide'),
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https?$/ }).default('http://127.0.0.1:3000'),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  SUPPORT_EMAIL: z.email().optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  EAS_PROJECT_ID: z.uuid().optional(),
  OPTIONAL_MODULES: z
    .string()
    .default('')
    .transform((names) => names.split(',').filter(Boolean))
    .pipe(z.array(z.enum(['direct-sms', 'navigation-audio']))),
});
type BuildSettings = z.infer<typeof buildSettingsSchema>;

const TEXTS = {
  en: {
    name: 'Traffic Guide',
    location:
      'Your location is used on this phone for road alerts, nearby places and the parking zone.',
    camera: 'The camera scans card barcodes and takes photos of cards and shops.',
    photos: 'You can choose a photo for a card or a shop.',
    motion: 'Motion data helps the phone to locate the car. The app does not read or store it.',
  },
  hu: {
    name: 'Traffi Kalauz',
    location:
      'Így tudunk figyelmeztetni az úton, és megmutatni a közeli helyeket és a parkolási zónát. A helyzeted a telefonodon marad.',
    camera: 'A kamerával vonalkódot olvashatsz be, és lefotózhatod a kártyádat vagy az üzletedet.',
    photos: 'Fotót választhatsz a kártyádhoz vagy az üzletedhez.',
    motion:
      'A mozgásadatok a telefon helymeghatározását segítik. Az alkalmazás nem olvassa és nem tárolja őket.',
  },
};

/** Android's. On iOS the app publishes them itself, from `trip:shortcuts`. */
const SHORTCUTS = [
  { route: 'start-drive', en: 'Start drive', hu: 'Vezetés indítása' },
  { route: 'end-drive', en: 'End drive', hu: 'Vezetés vége' },
  { route: 'parking', en: 'Parking', hu: 'Parkolás' },
  { route: 'cards', en: 'Cards', hu: 'Kártyák' },
].map((shortcut) => ({
  ...shortcut,
  resourceName: `shortcut_${shortcut.route.replace('-', '_')}`,
}));

function readBuildSettings(): BuildSettings {
  const { data, error } = buildSettingsSchema.safeParse(process.env);
  if (error) throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);
  return data;
}

function assertStoreRequirements(settings: BuildSettings, projectRoot: string): void {
  const manifestFile = path.join(projectRoot, 'assets/dataset/manifest.json');
  const isBundlePublishable =
    existsSync(manifestFile) &&
    (JSON.parse(readFileSync(manifestFile, 'utf8')) as { isPublishable?: boolean }).isPublishable;
  const unmetRequirements = [
    !settings.EXPO_PUBLIC_API_URL.startsWith('https:') &&
      `an HTTPS EXPO_PUBLIC_API_URL, received ${settings.EXPO_PUBLIC_API_URL}`,
    settings.APPLICATION_ID.startsWith('com.example.') && 'an APPLICATION_ID of your own',
    !settings.GOOGLE_MAPS_API_KEY && 'a GOOGLE_MAPS_API_KEY, without which Android shows no map',
    !isBundlePublishable &&
      'data without sample or demo content: run data:bundle without --allow-sample',
  ].filter(Boolean);
  if (unmetRequirements.length > 0) {
    throw new Error(
      ['Unless STORE_BUILD is false, a release build requires:', ...unmetRequirements].join('\n- '),
    );
  }
}

function createLocale(language: keyof typeof TEXTS) {
  const { name, location, camera, photos, motion } = TEXTS[language];
  const shortcutTitles = SHORTCUTS.map((shortcut) => [shortcut.resourceName, shortcut[language]]);
  return {
    android: { app_name: name, ...Object.fromEntries(shortcutTitles) },
    ios: {
      CFBundleDisplayName: name,
      NSLocationWhenInUseUsageDescription: location,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSMotionUsageDescription: motion,
    },
  };
}

function qualifyPermissions(names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

export default function createAppConfig({
  projectRoot,
}: Pick<ConfigContext, 'projectRoot'>): ExpoConfig {
  const settings = readBuildSettings();
  if (settings.STORE_BUILD) assertStoreRequirements(settings, projectRoot);

  return {
    name: TEXTS.en.name,
    slug: 'traffic-camera-parking-guide',
    scheme: 'trafficguide',
    version: '1.1.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    locales: { en: createLocale('en'), hu: createLocale('hu') },
    extra: {
      apiUrl: settings.EXPO_PUBLIC_API_URL.replace(/\/$/, ''),
      hasGoogleMapsKey: Boolean(settings.GOOGLE_MAPS_API_KEY),
      supportEmail: settings.SUPPORT_EMAIL,
      eas: { projectId: settings.EAS_PROJECT_ID },
    },
    android: {
      package: settings.APPLICATION_ID,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${settings.APPLICATION_ID}`,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundImage: './assets/adaptive-icon-background.png',
      },
      permissions: qualifyPermissions([
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
      ]),
      // Libraries declare these for features that the app does not use.
      blockedPermissions: qualifyPermissions([
        // With it, expo-audio would turn on the speakerphone when an alert plays during a call.
        'MODIFY_AUDIO_SETTINGS',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
        'WRITE_SETTINGS',
      ]),
    },
    ios: {
      bundleIdentifier: settings.APPLICATION_ID,
      appStoreUrl: settings.APP_STORE_URL,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      // expo-audio's own option for this mode also adds a media playback service on Android.
      infoPlist: { UIBackgroundModes: ['audio'] },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      // An app built with Xcode 27 crashes at launch without the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-camera',
        {
          cameraPermission: TEXTS.en.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-image-picker', { photosPermission: TEXTS.en.photos, microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(TEXTS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: TEXTS.en.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never requested, but App Store Connect rejects a binary that links CoreMotion without it.
          motionUsagePermission: TEXTS.en.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 260,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: '#0F1613' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
      [
        './plugins/with-android-shortcuts.cjs',
        SHORTCUTS.map(({ route, resourceName, en }) => ({ route, resourceName, title: en })),
      ],
      './plugins/with-backup-rules.cjs',
      './plugins/with-config-changes.cjs',
      './plugins/with-navigator-queries.cjs',
      ['./optional-modules/with-optional-modules.cjs', settings.OPTIONAL_MODULES],
    ],
  };
}
