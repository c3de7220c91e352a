import { useState } from 'react';
import { IconButton, TextField } from '../common';
import { parsePosition } from './drawing';

/** Adds a point without the map: for an exact position, or with only a keyboard. */
export function PointEntry({ onAdd }: { onAdd(point: number[]): void }) {
  const [text, setText] = useState('');
  const [refused, setRefused] = useState<string>();

  function add() {
    const point = parsePosition(text);
    setRefused(point ? undefined : text);
    if (!point) return;
    onAdd(point);
    setText('');
  }

  return (
    <TextField
      label="Or type a position"
      placeholder="51.95, 4.05"
      autoCorrect={false}
      submitBehavior="submit"
      value={text}
      error={text === refused ? 'Enter latitude, then longitude, such as 51.95, 4.05' : undefined}
      onChangeText={setText}
      onSubmitEditing={add}
      trailing={<IconButton label="Add this position" icon="plus" onPress={add} />}
    />
  );
}
