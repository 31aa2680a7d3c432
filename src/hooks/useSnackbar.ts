import { createContext, use } from 'react';

export interface SnackbarRequest {
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  /**
   * A request joins the visible snackbar if both have the same `key`. The action then serves all
   * joined requests, under the message that `formatMessage` gives for their number.
   */
  readonly batch?: { readonly key: string; readonly formatMessage: (count: number) => string };
}

type ShowSnackbar = (request: SnackbarRequest) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Returns a stable callback that shows a snackbar in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}
