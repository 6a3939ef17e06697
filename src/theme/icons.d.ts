// Icons are imported one by one, because the package's root would double the bundle.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
