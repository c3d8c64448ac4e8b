import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../ui/theme';

const USUAL_HEIGHT = 120;

/** A row that arrives `isBelowSight` stays blank for one frame, so that the rows in sight come first. */
export default function TaskListRow({ isBelowSight, children }) {
  const [isWaiting, setWaiting] = useState(isBelowSight);

  useEffect(() => {
    if (!isWaiting) return undefined;
    const frame = requestAnimationFrame(() => setWaiting(false));
    return () => cancelAnimationFrame(frame);
  }, [isWaiting]);

  return <View style={isWaiting ? styles.blank : styles.row}>{!isWaiting && children}</View>;
}

const styles = StyleSheet.create({
  blank: { height: USUAL_HEIGHT },
  row: { paddingHorizontal: space.l, paddingVertical: space.xs },
});
