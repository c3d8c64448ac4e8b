import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../ui/theme';

/** The white bar: a button at either side, and centred children. */
export default function Header({ left, right, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      <View style={styles.middle}>{children}</View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.floating,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  side: { width: size.target },
  middle: { flex: 1, alignItems: 'center' },
});
