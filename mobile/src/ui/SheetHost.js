import { useEffect } from 'react';
import Sheet from './Sheet';
import { dropSheets, useSheets } from './sheets';

/** Sheets belong to the screens that opened them, and go when those do. */
export default function SheetHost() {
  const sheet = useSheets((state) => state.waiting[0]);
  useEffect(() => dropSheets, []);
  return sheet ? <Sheet key={sheet.key} sheet={sheet} /> : null;
}
