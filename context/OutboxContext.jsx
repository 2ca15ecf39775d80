import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createOutbox } from '../services/outbox.js';
import { useAuth } from './AuthContext.jsx';
import { useServices } from './ServicesContext.jsx';

const OutboxContext = createContext(null);

/** Runs the signed-in user's Outbox. A guest's Outbox never starts, and stays empty. */
export function OutboxProvider({ children }) {
  const services = useServices();
  const { uid } = useAuth();
  const [outbox, setOutbox] = useState(() => createOutbox(uid, services));
  if (outbox.uid !== uid) setOutbox(createOutbox(uid, services));

  useEffect(() => {
    if (!outbox.uid) return;
    outbox.start();
    return outbox.stop;
  }, [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

/** Returns the result of `createOutbox` for the current user. */
export function useOutbox() {
  return useContext(OutboxContext);
}

export function useOutboxState(selector) {
  return useStore(useOutbox().store, selector);
}

/** Returns the unsent items, oldest first. `utils/outboxItems.js` describes an item. */
export function useOutboxItems() {
  return useOutboxState((state) => state.items);
}

/** Returns `{ id, sentAtMs }` for each report that this phone has filed recently. */
export function useSentReports() {
  return useOutboxState((state) => state.sentReports);
}
