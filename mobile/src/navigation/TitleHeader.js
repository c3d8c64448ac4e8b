import IconButton from '../ui/IconButton';
import { Icons } from '../ui/icons';
import Words from '../ui/Words';
import Header from './Header';

export default function TitleHeader({ navigation, options, back }) {
  if (!back) return null;
  return (
    <Header
      left={<IconButton icon={Icons.ArrowLeft} label="Back" onPress={() => navigation.goBack()} />}
    >
      <Words kind="headline" role="heading" numberOfLines={1}>
        {options.title}
      </Words>
    </Header>
  );
}
