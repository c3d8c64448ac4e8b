import { create } from 'zustand';

export const useDestination = create(() => ({ destination: null }));

/**
 * Goes to the screen `name` as soon as a navigator has it, after switching to `teamId` if that is given.
 * This is how links, pushes and sheets navigate: they may come before the screens that they lead to.
 */
export const goTo = (destination) => useDestination.setState({ destination });

export function openJoinLink(url) {
  const [, code] = /[?&]code=([\w-]+)/.exec(url) ?? [];
  if (code) goTo({ name: 'Join', params: { code: code.toUpperCase() } });
}
