import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { NotePhoto } from '../../services/unsentNotes';
import { space, usePalette } from '../../styles';
import { Avatar, Button, Card, Column, Icon, Inline, Txt } from '../common';
import { PhotoGrid } from './PhotoGrid';

const FOLDED_LINES = 8;
const FOLD_FROM_CHARS = 900;

interface Props {
  authorName: string;
  /** The line under the name: when it was written. */
  byline: string;
  /** Beside the name: a pill or icon buttons. */
  corner?: ReactNode;
  subject?: ReactNode;
  taskTitle?: string | null;
  text: string;
  photos: NotePhoto[];
  children?: ReactNode;
}

function FoldedText({ text }: { text: string }) {
  const [open, setOpen] = useState(false);
  const long = text.length > FOLD_FROM_CHARS || text.split('\n').length > FOLDED_LINES * 2;
  const folded = long && !open;
  return (
    <>
      <Txt selectable numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </Txt>
      {folded && <Button kind="plain" label="Read the whole note" onPress={() => setOpen(true)} />}
    </>
  );
}

/** How a note looks, whether it is on the server or still on this device. */
export function NoteFrame(props: Props) {
  const { authorName, byline, corner, subject, taskTitle, text, photos, children } = props;
  const { ink } = usePalette().tones.good;
  return (
    <Card role="article">
      <Inline gap="md">
        <Avatar name={authorName} />
        <Column fill gap="none">
          <Txt variant="row" numberOfLines={2}>
            {authorName}
          </Txt>
          <Txt variant="caption" quiet>
            {byline}
          </Txt>
        </Column>
        {corner}
      </Inline>
      {subject}
      {!!taskTitle && (
        <Inline>
          <Icon name="check-circle" size={18} colour={ink} />
          <Txt variant="label" colour={ink} style={styles.task}>
            {`Completed: ${taskTitle}`}
          </Txt>
        </Inline>
      )}
      {!!text && <FoldedText text={text} />}
      <PhotoGrid photos={photos} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ task: { flex: 1, paddingVertical: space.xs } });
