import { ScrollView, StyleSheet, View } from 'react-native';
import Tappable from '../ui/Tappable';
import { colors, size, space } from '../ui/theme';
import Words from '../ui/Words';

/** A scrolling row of plain words; the chosen one is teal and underlined. */
export default function WordFilter({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <Words
              kind="strong"
              numberOfLines={1}
              color={isChosen ? colors.accentStrong : colors.muted}
            >
              {option.label}
            </Words>
            <View style={[styles.underline, isChosen && styles.chosen]} />
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.s },
  option: {
    minWidth: size.target,
    maxWidth: 160,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
  },
  underline: { width: '60%', height: 2, marginTop: space.xs },
  chosen: { backgroundColor: colors.accent },
});
