import type { CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { View } from 'react-native';
import { encodeImage } from '../fakeImage';
import { phone } from '../fakePhone';
import { writeCacheFile } from './fileSystem';

export const Camera = {
  requestCameraPermissionsAsync: async () => phone.permissions.camera.requestAccess(),
};

const getCameraImage = () => (phone.permissions.camera.isGranted ? phone.cameraImage : null);

export class CameraView extends Component<CameraViewProps> {
  override componentDidMount() {
    if (getCameraImage()) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'Camera could not be started' });
  }

  async takePictureAsync() {
    const image = getCameraImage();
    if (!image) throw new Error('Camera is not running');
    return { uri: writeCacheFile(encodeImage(image)) };
  }

  override render() {
    return <View testID={`${this.props.facing} camera`} />;
  }
}
