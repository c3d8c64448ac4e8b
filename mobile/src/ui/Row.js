import { StyleSheet, View } from 'react-native';
import { space } from './theme';

export default function Row({ wraps, style, ...viewProps }) {
  return <View style={[styles.row, wraps && styles.wrapping, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrapping: { flexWrap: 'wrap' },
});
