import { useServices } from '@/stores/StoresContext';

import { useSnackbar } from './useSnackbar';

interface CopyMessages {
  readonly successMessage: string;
  readonly failureMessage: string;
}

/** Returns a callback that copies `text` to the clipboard and reports the outcome in a snackbar. */
export function useCopyText(): (text: string, messages: CopyMessages) => void {
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  return function copyText(text, { successMessage, failureMessage }) {
    sharing.copyText(text).then(
      () => showSnackbar({ message: successMessage }),
      () => showSnackbar({ message: failureMessage }),
    );
  };
}
