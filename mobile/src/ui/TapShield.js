import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

const useShield = create(() => ({ isRaised: false }));

/** Call on a tap that puts another button under the finger, so that a double tap's second half hits nothing. */
export const raiseTapShield = () => useShield.setState({ isRaised: true });

export default function TapShield() {
  const { isRaised } = useShield();
  useEffect(() => {
    const timer =
      isRaised && setTimeout(() => useShield.setState({ isRaised: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isRaised]);

  return isRaised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
