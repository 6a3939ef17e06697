import { Component } from 'react';
import { View } from 'react-native';

/** Exposes the props that Expo passes to a DOM component's WebView. It does not load the page. */
export class WebView extends Component {
  injectJavaScript() {}

  override render() {
    return <View testID="dom-webview" {...this.props} />;
  }
}
