import { TYPED_NOTE_LIMIT } from '@pado/core/model/entry';
import { countCharacters } from '@pado/core/text/typedText';
import { localDateAt } from '@pado/core/time/localTime';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useFormat, useT } from '../../i18n/useT';
import { useToday } from '../../store/useClock';
import { space } from '../../theme/sizes';
import { AddSituationButton } from './AddSituationButton';
import { DominanceSlider } from './DominanceSlider';
import { FeelingButton } from './FeelingButton';
import { MoodPad } from './MoodPad';
import { NoteField } from './NoteField';
import { SituationPicker } from './SituationPicker';
import { TimeButton } from './TimeButton';
import type { Editor } from './useEditor';

interface EntryEditorProps {
  editor: Editor;
  onSave: () => void;
  hasSaveFailed: boolean;
  noteLimit?: number;
  fixedOffset?: number;
  /** Replaces Back. */
  leaveButton?: ReactNode;
  besideSave?: ReactNode;
  /** Shown above the pad. */
  children?: ReactNode;
}

function EditorHeader({ editor, leaveButton, fixedOffset }: EntryEditorProps): ReactElement {
  const t = useT('checkIn');
  const format = useFormat();
  const today = useToday();
  const moment = useStore(editor.draft, (draft) => draft.moment);
  const day = moment && format.relativeDate(localDateAt(moment.createdAt, moment.utcOffset), today);
  return (
    <Header
      title={moment ? `${day} · ${format.time(moment)}` : t('title')}
      left={leaveButton}
      right={<TimeButton editor={editor} fixedOffset={fixedOffset} />}
    />
  );
}

function SaveButton({
  editor,
  onSave,
  noteLimit = TYPED_NOTE_LIMIT,
}: EntryEditorProps): ReactElement {
  const canSave = useStore(
    editor.draft,
    ({ pleasure, note }) => pleasure !== null && countCharacters(note) <= noteLimit,
  );
  return <Button label={useT('common')('save')} disabled={!canSave} onPress={onSave} />;
}

/** The one screen that makes an entry and changes it. */
export function EntryEditor(props: EntryEditorProps): ReactElement {
  const { editor, noteLimit = TYPED_NOTE_LIMIT } = props;
  const t = useT('checkIn');
  const page = useRef<ScrollView>(null);
  const [isTyping, setIsTyping] = useState(false);
  const keepNoteInView = (): void => {
    if (isTyping) page.current?.scrollToEnd({ animated: false });
  };

  const footer = (
    <>
      {props.hasSaveFailed && <Notice isError text={t('saveFailed')} />}
      <Row>
        {props.besideSave}
        <Column grow>
          <SaveButton {...props} />
        </Column>
      </Row>
    </>
  );

  const scroller = {
    ref: page,
    alwaysBounceVertical: false,
    onLayout: keepNoteInView,
    onContentSizeChange: keepNoteInView,
    contentContainerStyle: styles.page,
  };

  return (
    <Screen header={<EditorHeader {...props} />} footer={footer} scroller={scroller}>
      {props.children}
      <FeelingButton editor={editor} />
      <MoodPad editor={editor} />
      <DominanceSlider editor={editor} />
      <SituationPicker editor={editor} />
      <Row style={styles.extras}>
        <NoteField
          editor={editor}
          limit={noteLimit}
          isFocused={isTyping}
          onFocusChange={setIsTyping}
        />
        <AddSituationButton editor={editor} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingVertical: space.xs },
  extras: { alignItems: 'flex-start' },
});
