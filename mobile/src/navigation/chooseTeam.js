import TeamSwitcherModal from '../components/TeamSwitcherModal';
import { openSheet } from '../ui/sheets';
import { goTo } from './destination';

export async function chooseTeam() {
  const destination = await openSheet(TeamSwitcherModal);
  if (destination) goTo(destination);
}
