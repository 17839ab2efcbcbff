import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../../constants/theme';
import { useAppSelector } from '../../hooks/common/store';
import { UndoBar } from './UndoBar';

/** Lies above the navigator, so that Undo stays available on every screen. */
export function UndoBars() {
  const insets = useSafeAreaInsets();
  const appointments = useAppSelector((state) => state.undoableBookings);

  return (
    <View style={[styles.stack, { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.sm }]}>
      {appointments.map((appointment) => (
        <UndoBar key={appointment.id} appointment={appointment} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
});
