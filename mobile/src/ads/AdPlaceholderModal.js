import { StyleSheet, View } from 'react-native';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import { Icons } from '../ui/icons';
import { space } from '../ui/theme';

export default function AdPlaceholderModal({ close }) {
  return (
    <View style={styles.screen}>
      <View style={styles.middle}>
        <EmptyState
          icon={Icons.Megaphone}
          title="Advertisement"
          text="This space keeps Shared Team Task free."
        />
      </View>
      <Button label="Close ad" isLarge onPress={() => close()} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: space.l },
  middle: { flex: 1, justifyContent: 'center' },
});
