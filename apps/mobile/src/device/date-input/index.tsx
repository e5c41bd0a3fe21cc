import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import type { DateInputComponent, DateInputProps } from './types';

// The pickers work with instants. In UTC, which has no summer time, those read as a wall clock.
const instantOf = (mode: DateInputProps['mode'], value: string) =>
  new Date(mode === 'date' ? `${value}T12:00Z` : `2000-01-01T${value}Z`);
const valueOf = (mode: DateInputProps['mode'], instant: Date) =>
  mode === 'date' ? instant.toISOString().slice(0, 10) : instant.toISOString().slice(11, 16);

function startingValue({ mode, value, min, max }: DateInputProps) {
  if (value) return value;
  const now = new Date();
  const onTheWall = valueOf(mode, new Date(now.getTime() - now.getTimezoneOffset() * 60_000));
  if (min && onTheWall < min) return min;
  return max && onTheWall > max ? max : onTheWall;
}

/** Android opens a dialog; iOS unfolds its picker below the field. */
export const DateInput: DateInputComponent = (props) => {
  const { mode, min, max, onChange, onBlur } = props;
  const [unfolded, setUnfolded] = useState(false);
  const start = startingValue(props);

  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: instantOf(mode, start),
    minimumDate: min ? new Date(`${min}T00:00Z`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59Z`) : undefined,
    onValueChange(_event: unknown, instant: Date) {
      onChange(valueOf(mode, instant));
      onBlur();
    },
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...picker, is24Hour: true });
      return;
    }
    // iOS reports only changes, so the value that it starts on could not be chosen otherwise.
    if (!unfolded) onChange(start);
    setUnfolded(!unfolded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.label}
        aria-valuetext={props.shown}
        aria-expanded={Platform.OS === 'ios' ? unfolded : undefined}
        onPress={open}
        style={({ pressed }) => pressed && { opacity: 0.7 }}
      >
        <Text style={props.style}>{props.shown}</Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={props.language}
          accentColor={props.accent}
        />
      )}
    </>
  );
};
