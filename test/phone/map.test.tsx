import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import type { ContentMapProps } from '../../src/components/map/ContentMap';
import { MapCard } from '../../src/components/map/MapCard';
import { PlatformContext } from '../../src/hooks/contexts';
import { i18n } from '../../src/i18n';
import { createAppStore } from '../../src/redux/createAppStore';
import { northOfShop, SHOP } from '../support/samples';
import { launchApp } from './support/launchApp';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

const ROUTE = [SHOP, northOfShop(100)];
const MARKERS = ROUTE.map((point, index) => ({
  id: `stop-${index + 1}`,
  point,
  label: String(index + 1),
  color: '#524646',
  accessibleName: `Stop ${index + 1}`,
}));

function setBuildConfig(extra: { hasGoogleMapsKey: boolean }) {
  Object.assign(Constants, { expoConfig: { extra } });
}

async function renderMap(props: ContentMapProps = {}) {
  const platform = launchApp();
  render(
    <PlatformContext value={platform}>
      <Provider store={createAppStore(platform)}>
        <I18nextProvider i18n={i18n}>
          <MapCard markers={MARKERS} route={ROUTE} {...props} />
        </I18nextProvider>
      </Provider>
    </PlatformContext>,
  );
  const nativeEvent = { layout: { width: 354, height: 400 } };
  await act(async () => fireEvent(screen.getByTestId('map-frame'), 'layout', { nativeEvent }));
  // The store notifies its subscribers of the map info query's result on the next frame.
  await act(() => new Promise(requestAnimationFrame));
}

const getWebViewProps = () =>
  screen.getByTestId('dom-webview').props.injectedJavaScriptObject.initialProps.props;

if (Platform.OS === 'android') {
  describe('an Android build without a Google Maps key', () => {
    beforeEach(() => setBuildConfig({ hasGoogleMapsKey: false }));

    test('sends the pins to the Leaflet WebView', async () => {
      await renderMap();
      expect(getWebViewProps().pins).toMatchObject(MARKERS);
    });

    test('sends the route to the Leaflet WebView', async () => {
      await renderMap();
      expect(getWebViewProps().lines).toMatchObject([{ points: ROUTE }]);
    });

    test('calls onMarkerPress for a pin that is pressed in the WebView', async () => {
      const onMarkerPress = jest.fn();
      await renderMap({ onMarkerPress });
      const message = {
        type: '$$native_action',
        data: { actionId: 'onPinPress', args: ['stop-2'] },
      };
      const nativeEvent = { data: JSON.stringify(message) };
      fireEvent(screen.getByTestId('dom-webview'), 'message', { nativeEvent });
      expect(onMarkerPress).toHaveBeenCalledWith('stop-2');
    });
  });
}

describe('an iOS build without a Google Maps key, or an Android build with one', () => {
  beforeEach(() => setBuildConfig({ hasGoogleMapsKey: Platform.OS === 'android' }));

  test('draws the pins as native markers', async () => {
    await renderMap();
    expect(screen.getByLabelText('Stop 2')).toHaveTextContent('2');
  });

  test('draws the route as a native polyline', async () => {
    await renderMap();
    const expectedCoordinates = ROUTE.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
    expect(screen.getByTestId('native-polyline')).toHaveProp('coordinates', expectedCoordinates);
  });

  test('splits a pressed cluster into its markers', async () => {
    const circle = { center: SHOP, radiusM: 10_000 };
    await renderMap({ isInteractive: true, circle, onClusterPress: jest.fn() });
    fireEvent.press(screen.getByLabelText('Group of 2'));
    expect(screen.getAllByLabelText(/^Stop/)).toHaveLength(2);
  });
});
