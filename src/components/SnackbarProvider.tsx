import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { SnackbarContext, type SnackbarRequest } from '@/hooks/useSnackbar';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { CARD_RADIUS, MAX_FLOATING_WIDTH } from '@/theme/metrics';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

/** Sets the height of the controls at the bottom of the screen, which a snackbar must not cover. */
export const SnackbarOffsetContext = createContext<(offset: number) => void>(() => undefined);

interface SnackbarState {
  readonly request: SnackbarRequest | null;
  /** The snackbar's key, so that each request restarts the duration. */
  readonly requestCount: number;
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [{ request, requestCount }, setState] = useState<SnackbarState>({
    request: null,
    requestCount: 0,
  });

  const [offset, setOffset] = useState(0);

  const showSnackbar = useCallback((nextRequest: SnackbarRequest) => {
    setState((state) => ({ request: nextRequest, requestCount: state.requestCount + 1 }));
  }, []);
  useVoiceOverAnnouncement(request?.message);

  function dismissSnackbar(): void {
    // The action's handler runs first and may have shown another snackbar.
    setState((state) => (state.request === request ? { ...state, request: null } : state));
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <SnackbarOffsetContext value={setOffset}>{children}</SnackbarOffsetContext>
      {request && (
        <Snackbar
          key={requestCount}
          visible
          action={request.action}
          duration={request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={dismissSnackbar}
          wrapperStyle={[styles.wrapper, { bottom: offset }]}
          style={styles.snackbar}
        >
          {request.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_FLOATING_WIDTH },
  snackbar: { marginHorizontal: 12, borderRadius: CARD_RADIUS },
});
