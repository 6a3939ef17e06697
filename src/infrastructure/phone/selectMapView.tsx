import Constants from 'expo-constants';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import type { MapViewProps } from '../../services/mapView';
import LeafletMap from '../common/leaflet/LeafletMap';
import { NativeMap } from './NativeMap';

function WebViewMap(props: MapViewProps): ReactNode {
  // With `nestedScrollEnabled`, the WebView keeps a drag from scrolling the page around it.
  const webViewProps = { style: props.size, nestedScrollEnabled: props.isInteractive };
  return <LeafletMap {...props} dom={webViewProps} />;
}

/** Google Maps crashes without an API key, so an Android build that has none uses Leaflet. */
export function selectMapView(): ComponentType<MapViewProps> {
  const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS === 'android' && !hasGoogleMapsKey ? WebViewMap : NativeMap;
}
