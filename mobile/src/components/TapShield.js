import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** When a row leaves, the next one's button slides under the finger. This takes a double tap's second half. */
export default function TapShield({ ref }) {
  const [isRaised, setRaised] = useState(false);
  useImperativeHandle(ref, () => ({ raise: () => setRaised(true) }), []);

  useEffect(() => {
    const timer = isRaised && setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isRaised]);

  return isRaised ? <View style={StyleSheet.absoluteFill} /> : null;
}
