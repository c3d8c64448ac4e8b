import { Pressable } from 'react-native';
import { pressed } from './theme';

export default function Tappable({ role = 'button', style, ...pressableProps }) {
  // In a browser, Space works only buttons by itself.
  function handleKey(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    pressableProps.onPress?.();
  }
  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' ? undefined : handleKey}
      style={(state) => [style, (state.pressed || pressableProps.disabled) && pressed]}
      {...pressableProps}
    />
  );
}
