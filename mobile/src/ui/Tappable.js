import { Pressable } from 'react-native';
import { pressed } from './theme';

export default function Tappable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={(state) => [style, (state.pressed || pressableProps.disabled) && pressed]}
      {...pressableProps}
    />
  );
}
