import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { WALL_FORMATS } from '../domain/format';
import { Icon, Touch, Txt } from '../src/components/common';
import type { DateInputProps } from '../src/services/platform';
import { space } from '../src/styles';

const toDate = (wallClock: string | undefined) =>
  wallClock ? dayjs(wallClock).toDate() : undefined;

export function DateInput({ label, mode, value, onChange, min, max }: DateInputProps) {
  // The date that the picker opened on; a new object on each render would reset its wheels.
  const [openOn, setOpenOn] = useState<Date>();
  const shown = value
    ? dayjs(value).format(mode === 'date' ? 'D MMM YYYY' : 'D MMM YYYY HH:mm')
    : 'Choose';
  return (
    <>
      <Touch
        aria-label={`${label}, ${shown}`}
        onPress={() => setOpenOn(toDate(value) ?? new Date())}
        style={styles.field}
      >
        <Txt quiet={!value}>{shown}</Txt>
        <Icon name="calendar-outline" />
      </Touch>
      <DateTimePicker
        is24Hour
        isVisible={openOn !== undefined}
        mode={mode}
        date={openOn}
        minimumDate={toDate(min)}
        maximumDate={toDate(max)}
        onCancel={() => setOpenOn(undefined)}
        onConfirm={date => {
          setOpenOn(undefined);
          onChange(dayjs(date).format(WALL_FORMATS[mode]));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
});
