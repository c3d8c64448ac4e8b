import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from './theme';
import { useFocusedInputInView } from './useFocusedInputInView';

/** The scrolling body of every form and plain screen. `footer` stays in reach, above the keyboard. */
export default function Page({ footer, isCentered, children }) {
  const clearOfHomeBar = { paddingBottom: space.l + useSafeAreaInsets().bottom };
  const scrollProps = useFocusedInputInView();
  return (
    <View style={styles.page}>
      <ScrollView
        {...scrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          !footer && clearOfHomeBar,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.l, padding: space.l },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
});
