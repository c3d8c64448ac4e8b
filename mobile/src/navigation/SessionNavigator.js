import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from '../hooks/useAccount';
import { onLink } from '../services/joinLinks';
import { session } from '../services/session';
import Spinner from '../ui/Spinner';
import { goTo } from './destination';
import NavigationFrame from './NavigationFrame';
import { SCREEN_SETS } from './screenSets';
import SignedInNavigator from './SignedInNavigator';

function openJoinLink(url) {
  const [, code] = /[?&]code=([\w-]+)/.exec(url) ?? [];
  if (code) goTo({ name: 'Join', params: { code: code.toUpperCase() } });
}

/** The one gate: a spinner, the signed-out screens or the signed-in ones. */
export default function SessionNavigator() {
  const { isStarting, account } = useStore(session);
  useEffect(() => onLink(openJoinLink), []);

  if (isStarting) return <Spinner />;
  if (!account) return <NavigationFrame>{SCREEN_SETS.signedOut}</NavigationFrame>;
  return (
    <AccountContext key={account.token} value={account}>
      <SignedInNavigator />
    </AccountContext>
  );
}
