import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useSheets = create(() => ({ waiting: [] }));

/** Inside a sheet, a setter by which a form says that it holds typed text. */
export const TypedInSheet = createContext(null);

let lastKey = 0;

/**
 * Shows `Content` in the app's one sheet, after any that is open. It gets `props` and `close(result)`.
 * Resolves with the result only once the sheet has gone, when it is safe to navigate or sign out.
 */
export const openSheet = (
  Content,
  props = {},
  { isFullScreen = false, outlastsScreen = false } = {},
) =>
  new Promise((resolve) => {
    Keyboard.dismiss();
    lastKey += 1;
    const sheet = { key: lastKey, Content, props, isFullScreen, outlastsScreen, resolve };
    useSheets.setState(({ waiting }) => ({ waiting: [...waiting, sheet] }));
  });

export function finishSheet(sheet, result) {
  useSheets.setState(({ waiting }) => ({ waiting: waiting.filter((each) => each !== sheet) }));
  sheet.resolve(result);
}

export const dropSheets = () => useSheets.getState().waiting.forEach((sheet) => finishSheet(sheet));

/** For when the screen changes under a sheet, as by the browser's Back button. */
export const dropScreenSheets = () =>
  useSheets
    .getState()
    .waiting.filter((sheet) => !sheet.outlastsScreen)
    .forEach((sheet) => finishSheet(sheet));
