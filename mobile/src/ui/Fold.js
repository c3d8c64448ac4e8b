import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import { Icons } from './icons';
import ListRow from './ListRow';
import { colors, space } from './theme';

/** Content that stays folded until asked for, or until it `mustShow`, as for an error inside. */
export default function Fold({ title, summary, mustShow, onOpen, children }) {
  const [isOpen, setOpen] = useState(false);
  if (mustShow && !isOpen) setOpen(true);
  const handlePress = () => {
    setOpen(!isOpen);
    if (!isOpen) onOpen?.();
  };
  return (
    <View style={styles.fold}>
      <ListRow
        title={title}
        detail={!isOpen && summary}
        color={colors.muted}
        aria-expanded={isOpen}
        after={<Icon icon={isOpen ? Icons.ChevronUp : Icons.ChevronDown} />}
        onPress={handlePress}
      />
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({ fold: { gap: space.s } });
