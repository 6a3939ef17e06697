import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useFocusRestoration } from '../hooks/useFocusRestoration';
import { useCoverRegistration } from './CoverHost';
import { InertView } from './InertView';

interface CoverProps {
  /** Its accessible name. */
  label: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * A full-window overlay, open while it is mounted. `children` are rendered in <CoverHost> one render
 * later: they receive the app's contexts but not the screen's, and the state of a controlled input
 * must be held inside the overlay.
 */
export function Cover(props: CoverProps): ReactNode {
  useCloseOnNavigation(props.onClose);
  // Modal's own restoration records the element too late, after `autoFocus` and Keyboard.dismiss.
  useFocusRestoration(true);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      {Platform.OS === 'web' ? <BrowserCover {...props} /> : <PhoneCover {...props} />}
    </Portal>
  );
}

/**
 * Calls `onClose` when the owning screen loses the focus, and instead of letting the browser's Back
 * remove that screen, so that `onClose` can ask about unsaved input.
 */
function useCloseOnNavigation(onClose: () => void): void {
  // Undefined for a confirmation, which no screen owns.
  const navigation = useContext(NavigationContext);
  const closeCover = useEffectEvent(onClose);
  useEffect(() => navigation?.addListener('blur', () => closeCover()), [navigation]);
  useEffect(
    () =>
      navigation?.addListener('beforeRemove', (event) => {
        const isDispatchedByScreen = event.data.action.source !== undefined;
        if (isDispatchedByScreen) return;
        event.preventDefault();
        closeCover();
      }),
    [navigation],
  );
}

/** The browser's Modal traps the focus and closes on Escape. */
function BrowserCover({ label, onClose, children }: CoverProps): ReactNode {
  // A Modal under another one loses its dialog role, but would stay in the accessibility tree.
  const { isObscured } = useCoverRegistration();
  return (
    <Modal transparent aria-label={label} aria-hidden={isObscured} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

/** No native modal here: iOS shows only one at a time, and a sheet may open the camera. */
function PhoneCover({ label, onClose, children }: CoverProps): ReactNode {
  // `aria-modal` is iOS-only, so the views underneath are made inert for TalkBack.
  const { isObscured } = useCoverRegistration();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, []);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <InertView isInert={isObscured}>{children}</InertView>
    </View>
  );
}
