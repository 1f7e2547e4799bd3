import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Presence, PresenceTransition, useIsPresent } from './presence';
import { Text } from './text';
import { ThemedModal } from './themed-modal';

const CONTAINER_STYLE = { flex: 1, justifyContent: 'flex-end' };
const PANEL_STYLE = { maxHeight: '90%' };

// The Modal has no native animation, and takes every touch until the panel has slid out. A tap
// therefore cannot present anything during its dismissal, which iOS would refuse.
function SheetModal({ title, accessory, onClose, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ThemedModal transparent visible animationType="none" aria-label={title} onClose={onClose}>
      <PresenceTransition style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          className="flex-1 bg-scrim"
          onPress={onClose}
        />
      </PresenceTransition>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={CONTAINER_STYLE}>
        <PresenceTransition distance={120} style={PANEL_STYLE}>
          <View className="shrink rounded-t-sheet bg-surface" style={{ paddingBottom: bottom }}>
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
              {title ? (
                <View className="flex-row items-center justify-between gap-3">
                  <Text role="heading" variant="title" className="shrink">
                    {title}
                  </Text>
                  {accessory}
                </View>
              ) : null}
              {children}
            </ScrollView>
          </View>
        </PresenceTransition>
      </KeyboardAvoidingView>
    </ThemedModal>
  );
}

/**
 * A bottom sheet. Render it conditionally inside a Presence. `accessory` sits beside the title.
 *
 * `children` are unmounted while another screen, such as an incoming call, covers the sheet's own,
 * so keep typed text in the component that renders the Sheet. `hasOpenPicker` postpones that:
 * iOS would dismiss a native picker in place of the Modal under it, and leave the Modal on screen.
 */
export function Sheet({ hasOpenPicker = false, ...props }) {
  const isPresent = useIsPresent();
  const isFocused = useIsFocused();
  const isVisible = isPresent && (isFocused || hasOpenPicker);
  return <Presence>{isVisible && <SheetModal {...props} />}</Presence>;
}

export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  variant = 'destructive',
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="text-muted" className="mb-2">
        {description}
      </Text>
      {children}
      <Button variant={variant} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
