import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to
 * the user's choice. Do not call it while a `Sheet` is open: iOS presents one modal at a time.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
