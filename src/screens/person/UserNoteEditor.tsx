import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { Person } from '@/domain/model/records';
import { CARD_PADDING } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { useUserNoteEditing } from './useUserNoteEditing';

const MAX_NOTE_LENGTH = 5000;
const MIN_INPUT_HEIGHT = 96;
/** While focused, the input scrolls within this fraction of the window, to fit above the keyboard. */
const FOCUSED_HEIGHT_FRACTION = 0.25;

interface UserNoteEditorProps {
  readonly person: Person;
  /** Each increment puts the cursor in the note. */
  readonly focusRequestCount: number;
  readonly isFocused: boolean;
  readonly onFocusChange: (isFocused: boolean) => void;
}

export function UserNoteEditor({
  person,
  focusRequestCount,
  isFocused,
  onFocusChange,
}: UserNoteEditorProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const palette = usePalette();
  const windowHeight = useWindowDimensions().height;
  const { text, hasSaveFailed, editText, saveText } = useUserNoteEditing(person);
  const statusColor = hasSaveFailed ? 'error' : 'caption';
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  useEffect(() => {
    if (focusRequestCount > 0) inputRef.current?.focus();
  }, [focusRequestCount]);

  function handleBlur(): void {
    onFocusChange(false);
    saveText();
  }

  return (
    <Card style={[styles.card, isFocused && { borderColor: palette.primary }]}>
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t('editor.label')}
        placeholder={t('editor.placeholder')}
        placeholderTextColor={palette.caption}
        cursorColor={palette.primary}
        selectionHandleColor={palette.primary}
        value={text}
        // The native input truncates its value to maxLength, and a merged note can be longer.
        maxLength={Math.max(MAX_NOTE_LENGTH, text.length)}
        onChangeText={editText}
        onFocus={() => onFocusChange(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          { color: palette.onSurface },
          isFocused && { maxHeight: windowHeight * FOCUSED_HEIGHT_FRACTION },
        ]}
      />
      <View style={styles.footer}>
        <View style={styles.status}>
          <Icon
            name={hasSaveFailed ? 'alert-circle-outline' : 'lock-closed-outline'}
            size={14}
            color={statusColor}
          />
          <AppText variant="caption" color={statusColor} style={styles.statusText}>
            {t(hasSaveFailed ? 'editor.unsaved' : 'editor.private')}
          </AppText>
        </View>
        <AppText variant="caption" color={text.length >= MAX_NOTE_LENGTH ? 'error' : 'caption'}>
          {t('editor.length', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  input: {
    minHeight: MIN_INPUT_HEIGHT,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 14,
    paddingBottom: 8,
    fontSize: 16,
    lineHeight: 22,
    textAlignVertical: 'top',
    // The card's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: 12,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  statusText: { flexShrink: 1 },
});
