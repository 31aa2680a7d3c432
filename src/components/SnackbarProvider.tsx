import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar, useTheme } from 'react-native-paper';

import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { SnackbarContext, type SnackbarRequest } from '@/hooks/useSnackbar';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { subscribeToLanguage } from '@/i18n/i18n';
import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, MAX_FLOATING_WIDTH } from '@/theme/metrics';

import { AppText } from './AppText';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

/** Sets the height of the controls at the bottom of the screen, which a snackbar must not cover. */
export const SnackbarOffsetContext = createContext<(offset: number) => void>(() => undefined);

interface SnackbarState {
  /** The visible request, then the earlier ones of its batch. */
  readonly requests: readonly SnackbarRequest[];
  /** The snackbar's key, so that each request restarts the duration. */
  readonly requestCount: number;
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [{ requests, requestCount }, setState] = useState<SnackbarState>({
    requests: [],
    requestCount: 0,
  });
  const [request] = requests;
  const message =
    requests.length > 1 ? request?.batch?.formatMessage(requests.length) : request?.message;

  const [offset, setOffset] = useState(0);
  const color = useTheme().colors.inverseOnSurface;
  const isStacked = useIsCompactLayout() && request?.action !== undefined;

  const showSnackbar = useCallback((nextRequest: SnackbarRequest) => {
    setState((state) => ({
      requests: [nextRequest, ...state.requests.filter((other) => isSameBatch(other, nextRequest))],
      requestCount: state.requestCount + 1,
    }));
  }, []);
  useVoiceOverAnnouncement(message);

  // A request holds text in the previous language. One with an action stays, or its Undo is lost.
  useEffect(
    () =>
      subscribeToLanguage(() =>
        setState((state) => (state.requests[0]?.action ? state : { ...state, requests: [] })),
      ),
    [],
  );

  function runActions(): void {
    for (const { action } of requests) action?.onPress();
  }

  function dismissSnackbar(): void {
    // The action's handler runs first and may have shown another snackbar.
    setState((state) => (state.requests === requests ? { ...state, requests: [] } : state));
  }

  return (
    <SnackbarContext value={showSnackbar}>
      <SnackbarOffsetContext value={setOffset}>{children}</SnackbarOffsetContext>
      {request && (
        <Snackbar
          key={requestCount}
          visible
          action={
            request.action && {
              label: request.action.label,
              onPress: runActions,
              maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
            }
          }
          duration={request.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={dismissSnackbar}
          wrapperStyle={[styles.wrapper, { bottom: offset }]}
          style={[styles.snackbar, isStacked && styles.stacked]}
          contentStyle={isStacked && styles.stackedMessage}
        >
          <AppText style={{ color }}>{message}</AppText>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

function isSameBatch(first: SnackbarRequest, second: SnackbarRequest): boolean {
  return first.batch !== undefined && first.batch.key === second.batch?.key;
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_FLOATING_WIDTH },
  snackbar: { marginHorizontal: 12, borderRadius: CARD_RADIUS },
  stacked: { flexDirection: 'column' },
  stackedMessage: { flex: undefined, marginBottom: 0 },
});
