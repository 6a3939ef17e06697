import Toast from 'react-native-toast-message';

export function toastDone(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2_500 });
}

export function toastFailure(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 6_000 });
}
