import { useStore } from 'zustand';
import { AccountContext } from '../hooks/useAccount';
import { session } from '../services/session';
import Spinner from '../ui/Spinner';
import NavigationFrame from './NavigationFrame';
import { SCREEN_SETS } from './screenSets';
import SignedInNavigator from './SignedInNavigator';

/** The one gate: a spinner, the signed-out screens or the signed-in ones. */
export default function SessionNavigator() {
  const { isStarting, account } = useStore(session);
  if (isStarting) return <Spinner />;
  if (!account) return <NavigationFrame>{SCREEN_SETS.signedOut}</NavigationFrame>;
  return (
    <AccountContext key={account.token} value={account}>
      <SignedInNavigator />
    </AccountContext>
  );
}
