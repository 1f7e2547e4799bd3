import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Mic from 'lucide-react-native/icons/mic';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsCallInProgress } from '../../hooks/use-call';
import { useAccountContext } from '../../hooks/use-runtime';
import { useRecorderState } from '../../hooks/use-voice-notes';
import { Icon } from '../ui/icon';

const CANCEL_DISTANCE = 96;
const LOCK_DISTANCE = 64;
const HELD_SCALE = 68 / 44;
/** Keeps the enlarged button inside the screen. */
const HELD_OFFSET = { x: I18nManager.isRTL ? 12 : -12, y: -12 };
const TIMING = { duration: 140 };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Hold to record and release to send. Sliding cancels or locks the recording, and a tap locks it. */
export function RecordButton({ conversationId }) {
  const { t } = useTranslation();
  const { voiceRecorder } = useAccountContext();
  const isHeld = useRecorderState((state) => state.status === 'held');
  const isDisabled = useIsCallInProgress();
  const touchOrigin = useRef(null);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isHeld ? HELD_OFFSET.x : 0, TIMING) },
      { translateY: withTiming(isHeld ? HELD_OFFSET.y : 0, TIMING) },
      { scale: withTiming(isHeld ? HELD_SCALE : 1, TIMING) },
    ],
  }));

  function startHeldRecording({ nativeEvent: { pageX, pageY } }) {
    touchOrigin.current = { pageX, pageY };
    impactAsync(ImpactFeedbackStyle.Medium);
    voiceRecorder.startRecording(conversationId);
  }

  function startLockedRecording() {
    impactAsync(ImpactFeedbackStyle.Medium);
    voiceRecorder.startRecording(conversationId);
    voiceRecorder.lockRecording();
  }

  function handleMove({ nativeEvent: { pageX, pageY } }) {
    if (voiceRecorder.state.status !== 'held') return;
    const distanceToStart = (touchOrigin.current.pageX - pageX) * (I18nManager.isRTL ? -1 : 1);
    if (distanceToStart >= CANCEL_DISTANCE) voiceRecorder.cancelRecording();
    else if (touchOrigin.current.pageY - pageY >= LOCK_DISTANCE) voiceRecorder.lockRecording();
    else return;
    impactAsync(ImpactFeedbackStyle.Light);
  }

  function handleRelease() {
    if (voiceRecorder.state.status === 'held') impactAsync(ImpactFeedbackStyle.Light);
    voiceRecorder.releaseButton();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={t('voice.record')}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={startLockedRecording}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={startHeldRecording}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => voiceRecorder.lockRecording()}
    >
      <Animated.View pointerEvents="none" style={animatedStyle}>
        {isHeld && <View className="absolute -inset-1 rounded-full bg-brand opacity-25" />}
        <View
          className={`h-11 w-11 items-center justify-center rounded-full ${isDisabled ? 'bg-surface-variant' : 'bg-primary'}`}
        >
          <Icon as={Mic} color={isDisabled ? 'text-muted' : 'on-primary'} size={20} />
        </View>
      </Animated.View>
    </View>
  );
}
