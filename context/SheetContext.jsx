import { createContext, useContext, useState } from 'react';

const SheetContext = createContext(null);

export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return <SheetContext value={{ openSheetCount, setOpenSheetCount }}>{children}</SheetContext>;
}

/** Returns `{ openSheetCount, setOpenSheetCount }`. The floating tab bar hides while a sheet is open. */
export function useOpenSheets() {
  return useContext(SheetContext);
}
