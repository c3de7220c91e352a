import { type ReactNode, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { fixedColours, radius, space } from '../../styles';
import { Icon, Inline, Txt } from '../common';

const REMOVE_AT = -120;

interface Props {
  /** Answers whether the row is gone; if not, it slides back. */
  onRemove(): Promise<boolean>;
  /** The row must ignore presses while `isSwiping`: releasing a swipe also emits a press. */
  children(isSwiping: boolean): ReactNode;
}

export function SwipeToRemove({ onRemove, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const { width } = useWindowDimensions();
  const slideTo = (toValue: number) =>
    Animated.timing(shift, { toValue, duration: 160, useNativeDriver: false });

  async function finish(remove: boolean) {
    if (remove) slideTo(-width).start();
    if (!remove || !(await onRemove())) slideTo(0).start(() => setSwiping(false));
  }

  const pan = usePanGesture({
    activeOffsetX: -12,
    failOffsetY: [-12, 12],
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => shift.setValue(Math.min(0, translationX)),
    onDeactivate: ({ translationX, canceled }) =>
      void finish(!canceled && translationX < REMOVE_AT),
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.track}>
        {swiping && (
          <Inline aria-hidden style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon name="delete-outline" colour={fixedColours.white} />
            <Txt variant="label" colour={fixedColours.white}>
              Remove
            </Txt>
          </Inline>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          {children(swiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.card },
  behind: {
    justifyContent: 'flex-end',
    paddingRight: space.gutter,
    backgroundColor: fixedColours.danger,
  },
});
