import { useEffect } from 'react';
import { Modal } from 'react-native';

import { ThemeScope } from './theme';
import { useAccountContext } from '../../hooks/use-runtime';

/**
 * An edge-to-edge Modal with the colour tokens. Android's back button calls `onClose`, and so does
 * an incoming call, whose screen the Modal would cover.
 */
export function ThemedModal({ onClose, children, ...props }) {
  // There is no account context before sign-in.
  const events = useAccountContext()?.events;
  useEffect(() => {
    const closeModal = () => onClose();
    events?.on('callIncoming', closeModal);
    return () => {
      events?.off('callIncoming', closeModal);
    };
  }, [events, onClose]);
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} {...props}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}
