import { useEffect, useState } from 'react';
import { useIsOffline } from './useAccount';

/**
 * Reads data that the feed does not carry, and again when `read` or `version` changes or the connection
 * returns. The earlier `data` stays meanwhile; `isCurrent` tells whether it is this version's.
 */
export function useServerData(read, version) {
  const isOffline = useIsOffline();
  const [state, setState] = useState({});

  useEffect(() => {
    let isWanted = true;
    read().then(
      (data) => isWanted && setState({ data, version, hasAnswer: true }),
      (error) =>
        isWanted &&
        setState((earlier) => ({ data: earlier.data, error, version, hasAnswer: true })),
    );
    return () => {
      isWanted = false;
    };
  }, [read, version, isOffline]);

  return {
    data: state.data,
    error: state.error,
    isCurrent: Boolean(state.hasAnswer) && state.version === version,
  };
}
