import Toast, { type ToastShowParams } from 'react-native-toast-message';

function replaceToast(params: ToastShowParams): void {
  // Cancels the previous toast's timer, which could otherwise hide this one before it renders.
  Toast.hide();
  Toast.show(params);
}

export function showSuccessToast(message: string): void {
  replaceToast({ type: 'success', text1: message, visibilityTime: 2_500 });
}

export function showErrorToast(message: string): void {
  replaceToast({ type: 'error', text1: message, visibilityTime: 6_000 });
}
