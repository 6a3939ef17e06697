import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { Notice } from './Notice';

interface CrashState {
  crashed: boolean;
  recovered: boolean;
}

/** Shows a way back when a screen throws. Its children learn whether they are drawn after a crash. */
export class CrashGuard extends Component<
  { children: (recovered: boolean) => ReactNode },
  CrashState
> {
  override state: CrashState = { crashed: false, recovered: false };

  static getDerivedStateFromError(): Partial<CrashState> {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children(this.state.recovered);
    return (
      <Notice
        icon={Danger}
        tone="error"
        title={i18n.t('crash.title')}
        body={i18n.t('crash.body')}
        action={{
          label: i18n.t('crash.action'),
          onPress: () => this.setState({ crashed: false, recovered: true }),
        }}
      />
    );
  }
}
