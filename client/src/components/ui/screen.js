import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FILL_STYLE = { flex: 1 };

/** Keeps its content clear of the system bars and the keyboard. */
export function Screen({ className = 'bg-background-list', hasTopInset = true, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${className}`}
      style={{ paddingTop: hasTopInset ? top : 0, paddingBottom: bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Scrolling content, with a `footer` that stays above the keyboard. */
export function FormBody({ footer, contentClassName = 'gap-4 px-6 py-2', children }) {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={contentClassName}>
        {children}
      </ScrollView>
      <View className="gap-3 px-6 pb-4 pt-2">{footer}</View>
    </>
  );
}
