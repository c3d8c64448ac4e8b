import { useEffect, useRef } from 'react';

/** Props for a new screen's title, which takes the focus so that a screen reader names the screen. */
export function useArrivalFocus() {
  const ref = useRef(null);
  useEffect(() => {
    const hasFieldTakenIt = document.activeElement.matches('input, textarea');
    if (!hasFieldTakenIt) ref.current?.focus({ preventScroll: true });
  }, []);
  // It is no control, so it gets no focus ring.
  return { ref, tabIndex: -1, style: { outlineStyle: 'none' } };
}
