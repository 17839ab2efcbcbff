import { type PropsWithChildren } from 'react';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, spacing } from '../../constants/theme';
import { useSlideIn } from '../../hooks/common/useSlideIn';

/** Less than half of MIN_TOUCH_SIZE, so that a button does not slide out from under a press. */
const SLIDE_DISTANCE = 16;
/** Clears the header's buttons. Measured from the top safe-area inset. */
const TOP_OFFSET = 72;

/** Slides a Card in below the header. The rest of the screen stays usable. */
export function TopOverlay({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn(-SLIDE_DISTANCE);

  return (
    <Animated.View
      style={[styles.overlay, { top: insets.top + TOP_OFFSET, transform: [{ translateY }] }]}
    >
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    maxHeight: '68%',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
});
