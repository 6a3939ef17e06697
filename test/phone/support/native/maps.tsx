import Constants from 'expo-constants';
import { Component } from 'react';
import { Platform, View } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

export default class MapView extends Component<MapViewProps> {
  override componentDidMount() {
    if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey)
      throw new Error('API key not found');
    this.props.onMapReady?.();
  }

  animateToRegion(region: Region) {
    this.props.onRegionChangeComplete?.(region, {});
  }

  override render() {
    return <View testID="native-map">{this.props.children}</View>;
  }
}

export const Marker = (props: object) => <View testID="native-marker" {...props} />;
export const Polyline = (props: object) => <View testID="native-polyline" {...props} />;
export const Circle = (props: object) => <View testID="native-circle" {...props} />;
