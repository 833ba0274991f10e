import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
// This import prepares expo-linking for Jest, so it precedes the router's.
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { Linking, Platform, Text } from 'react-native';
import * as nativeIntent from '../../app/+native-intent';

const routeContext = getMockContext({
  '+native-intent': nativeIntent,
  index: () => <Text>Map</Text>,
  cards: () => <Text>Cards</Text>,
  'start-drive': () => <Text>Drive</Text>,
});

/** Native state of expo-linking, whose own mock keeps none. It outlives an activity. */
let newestLink: string | null = null;
Object.assign(jest.requireMock('expo-linking'), {
  getLinkingURL: () => newestLink,
  clearInitialURL: () => (newestLink = null),
});

/** `launchLink` is in the activity's own intent. `earlyLink` arrives before JavaScript listens. */
function startActivity(launchLink: string | null, earlyLink?: string) {
  newestLink = earlyLink ?? launchLink ?? newestLink;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchLink);
  return render(<ExpoRoot context={routeContext} />);
}

test.each([null, 'trafficguide://cards'])(
  'opens a link that restores a killed app, whose launch link was %s',
  async (launchLink) => {
    startActivity(launchLink, 'trafficguide://start-drive');
    expect(await screen.findByText('Drive')).toBeVisible();
  },
);

if (Platform.OS === 'android') {
  test('does not open the link of an earlier activity again', async () => {
    const { unmount } = startActivity('trafficguide://start-drive');
    await screen.findByText('Drive');
    unmount();

    startActivity(null);
    expect(await screen.findByText('Map')).toBeVisible();
  });
}
