import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from './theme';

export default function Spinner() {
  return (
    <ActivityIndicator
      size="large"
      color={colors.accentStrong}
      aria-label="Loading"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
