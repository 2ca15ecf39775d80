import { createContext, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

const ShowDialogContext = createContext(null);
const CurrentDialogContext = createContext(null);

export function DialogProvider({ children }) {
  const [dialogQueue, setDialogQueue] = useState([]);

  function showDialog(content) {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      function closeDialog(value) {
        setDialogQueue((queue) => queue.filter((dialog) => dialog.content !== content));
        resolve(value);
      }
      setDialogQueue((queue) => [...queue, { content, closeDialog }]);
    });
  }

  return (
    <ShowDialogContext value={showDialog}>
      <CurrentDialogContext value={dialogQueue[0]}>{children}</CurrentDialogContext>
    </ShowDialogContext>
  );
}

/**
 * Returns `showDialog({ icon, tone?, title, message?, actions: [{ label, value, variant? }] })`, which resolves with
 * the `value` of the pressed action, or with null when the dialog is dismissed.
 */
export function useDialog() {
  return useContext(ShowDialogContext);
}

export function useCurrentDialog() {
  return useContext(CurrentDialogContext);
}
