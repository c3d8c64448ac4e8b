import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '../hooks/useAccount';
import { teamIn } from '../stores/profileStore';
import SheetHost from '../ui/SheetHost';
import { colors } from '../ui/theme';
import { goTo, useDestination } from './destination';
import { Stack, STACK_OPTIONS } from './stacks';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentStrong,
    background: colors.page,
    text: colors.text,
    border: colors.line,
  },
};

// Every screen has the same address, and the browser's Back button still steps through them.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const DOCUMENT_TITLE = { formatter: () => 'Shared Team Task' };

function follow({ teamId, name, params, needsAccount }, navigation, account) {
  if (!account && (teamId || needsAccount)) return;
  const profile = account?.profile.getState();
  if (teamId && teamId !== profile.teamId) {
    // The other team's frame takes the destination from here.
    if (teamIn(profile, teamId)) account.profile.switchTeam(teamId);
    else if (profile.me) goTo(null);
    return;
  }
  if (name && !navigation.getRootState().routeNames.includes(name)) return;
  goTo(null);
  if (name) navigation.navigate(name, params, { pop: name === 'Tabs' });
}

/** One stack of screens with its sheets. A new `key` gives a new team or person a clean slate. */
export default function NavigationFrame({ children }) {
  const account = useAccount();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const destination = useDestination((state) => state.destination);

  useEffect(() => {
    if (isReady && destination) follow(destination, navigation, account);
  }, [isReady, destination, navigation, account]);

  return (
    <>
      <NavigationContainer
        ref={navigation}
        theme={THEME}
        linking={LINKING}
        documentTitle={DOCUMENT_TITLE}
        onReady={() => setReady(true)}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>{children}</Stack.Navigator>
      </NavigationContainer>
      <SheetHost />
    </>
  );
}
