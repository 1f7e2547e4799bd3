import { Modal } from 'react-native';

import { ThemeScope } from './theme';

/** An edge-to-edge Modal with the colour tokens. Android's back button calls `onClose`. */
export function ThemedModal({ onClose, children, ...props }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} {...props}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
