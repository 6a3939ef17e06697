import { phone } from '../fakePhone';

export const preventAutoHideAsync = async () => true;

export function hide() {
  phone.process.isSplashScreenVisible = false;
}
