import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { SlideIn } from './motion';
import { Text } from './text';
import { ThemedModal } from './themed-modal';

const CONTAINER_STYLE = { flex: 1, justifyContent: 'flex-end' };
const PANEL_STYLE = { maxHeight: '90%' };

/** A bottom sheet, shown while it is mounted. `accessory` sits beside the title. */
export function Sheet({ title, accessory, onClose, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ThemedModal transparent animationType="fade" aria-label={title} onClose={onClose}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        className="absolute inset-0 bg-scrim"
        onPress={onClose}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={CONTAINER_STYLE}>
        <SlideIn distance={120} durationMs={220} style={PANEL_STYLE}>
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
        </SlideIn>
      </KeyboardAvoidingView>
    </ThemedModal>
  );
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
