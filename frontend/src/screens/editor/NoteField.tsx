import { countCharacters } from '@pado/core/text/typedText';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useInputLook } from '../../components/useInputLook';
import { useT } from '../../i18n/useT';
import { radius, size, space } from '../../theme/sizes';
import { themedStyles } from '../../theme/themedStyles';
import type { Editor } from './useEditor';

interface NoteFieldProps {
  editor: Editor;
  limit: number;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

/** One quiet line until it is used. Typing past the limit is allowed, but saving is not. */
export function NoteField({
  editor,
  limit,
  isFocused,
  onFocusChange,
}: NoteFieldProps): ReactElement {
  const t = useT('checkIn');
  const styles = useStyles();
  const note = useStore(editor.draft, (draft) => draft.note);
  const length = countCharacters(note);
  const isTooLong = length > limit;
  const isInUse = isFocused || note !== '';
  useAnnouncement(isTooLong ? t('note.tooLong') : null);

  return (
    <Column grow style={styles.box}>
      <TextInput
        {...useInputLook()}
        multiline
        aria-label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={note}
        onChangeText={(typed) => editor.draft.setState({ note: typed })}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[styles.input, isInUse && styles.inUse]}
      />
      <View style={styles.pen}>
        <Icon of={PenLine} tone="muted" size={size.controlIcon} />
      </View>
      {isInUse && (
        <Row spread wrap style={styles.status}>
          <Row gap="xs">
            {!isTooLong && <Icon of={Lock} tone="muted" size={size.tinyIcon} />}
            <Text variant="micro" tone={isTooLong ? 'danger' : 'muted'}>
              {t(isTooLong ? 'note.tooLong' : 'note.private')}
            </Text>
          </Row>
          <Text variant="micro" tone={isTooLong ? 'danger' : 'muted'} tabular>
            {length} / {limit}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colours, font }) => {
  const heightFor = (lines: number): number => lines * font('body').lineHeight + 2 * space.md;
  return {
    box: { borderRadius: radius.control, backgroundColor: colours.soft },
    input: {
      ...font('body'),
      height: heightFor(1),
      padding: space.md,
      paddingTop: space.md,
      paddingLeft: space.hero,
      borderRadius: radius.control,
      textAlignVertical: 'top',
      color: colours.ink,
    },
    inUse: { height: heightFor(2) },
    pen: {
      position: 'absolute',
      left: space.md,
      height: heightFor(1),
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    status: { rowGap: 0, paddingHorizontal: space.md, paddingVertical: space.xs },
  };
});
