import { useIsFocused } from 'expo-router';
import { Modal } from 'react-native';

import { ThemeScope } from './theme';

/**
 * An edge-to-edge Modal with the colour tokens. Android's back button calls `onClose`. It is hidden
 * while another screen, such as an incoming call, covers the screen that owns it.
 */
export function ThemedModal({ onClose, children, ...props }) {
  const isFocused = useIsFocused();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      onRequestClose={onClose}
      {...props}
    >
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
