import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '../../theme';
import { Chip } from '../ui';
import { ProfileCard } from './ProfileCard';

// A decision needs a deliberate drag; a flick or a trembling tap does not count.
const DECISION_DISTANCE = 110;
const DRAG_START_DISTANCE = 20;
const MAX_ROTATION_DEGREES = 12;
const ENTRY_SCALE = 0.94;
const SETTLE_TIMING = { duration: 200 };
// With reduced motion the card fades for as long, so a double tap never decides on two members.
const EXIT_TIMING = { duration: 380, reduceMotion: ReduceMotion.Never };
const DIRECTIONS = { like: 1, pass: -1 };

/**
 * The top card. A drag calls `onDecide(action)` if `allowedActions` has that action. Once
 * `exitAction` is set the card leaves, and then calls `onExited`.
 */
export function SwipeableCard({ profile, allowedActions, exitAction, onDecide, onExited, onOpen }) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const dragX = useSharedValue(0);
  const exitProgress = useSharedValue(0);
  const scale = useSharedValue(ENTRY_SCALE);
  const exitDirection = DIRECTIONS[exitAction] ?? 0;

  const startExit = useEffectEvent(() => {
    exitProgress.set(withTiming(1, EXIT_TIMING, () => scheduleOnRN(onExited)));
  });
  useEffect(() => {
    if (exitAction) startExit();
  }, [exitAction]);
  useEffect(() => scale.set(withTiming(1, SETTLE_TIMING)), [scale]);

  const pan = Gesture.Pan()
    .withTestId('card-pan')
    .enabled(!exitAction && allowedActions.length > 0)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onUpdate(({ translationX }) => dragX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      const action = translationX > 0 ? 'like' : 'pass';
      const isDecided = isCompleted && Math.abs(translationX) >= DECISION_DISTANCE;
      if (isDecided && allowedActions.includes(action)) scheduleOnRN(onDecide, action);
      else dragX.set(withTiming(0, SETTLE_TIMING));
    });

  const cardStyle = useAnimatedStyle(() => {
    const exitX = isMotionReduced ? 0 : exitDirection * exitProgress.get() * width * 1.2;
    const translateX = dragX.get() + exitX;
    const degrees = isMotionReduced ? 0 : (translateX / width) * MAX_ROTATION_DEGREES;
    return {
      opacity: isMotionReduced ? 1 - exitProgress.get() : 1,
      transform: [{ translateX }, { rotate: `${degrees}deg` }, { scale: scale.get() }],
    };
  });

  // The end of a drag is not a tap on the photo.
  const handleOpen = () => dragX.get() === 0 && !exitAction && onOpen();

  return (
    <GestureDetector gesture={pan}>
      <Animated.View testID="top-card" style={[styles.fill, cardStyle]}>
        <ProfileCard profile={profile} onOpen={handleOpen} style={styles.fill} />
        {allowedActions.map((action) => (
          <DecisionLabel
            key={action}
            action={action}
            dragX={dragX}
            isChosen={action === exitAction}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

/** Names the decision that the current drag would make. */
function DecisionLabel({ action, dragX, isChosen }) {
  const { t } = useTranslation('recommendations');
  const direction = DIRECTIONS[action];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isChosen ? 1 : clamp((direction * dragX.get()) / DECISION_DISTANCE, 0, 1),
  }));
  const isLike = action === 'like';
  return (
    <Animated.View aria-hidden style={[styles.decisionLabel, styles[action], fadeStyle]}>
      <Chip
        label={t(`actions.${action}`)}
        icon={isLike ? 'heart' : 'close'}
        tone={isLike ? 'filled' : 'surface'}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  decisionLabel: { position: 'absolute', top: 96, pointerEvents: 'none' },
  like: { left: spacing.xxl, transform: [{ rotate: '-10deg' }, { scale: 1.3 }] },
  pass: { right: spacing.xxl, transform: [{ rotate: '10deg' }, { scale: 1.3 }] },
});
