import { toProblemCode } from '@insurance/domain/problems';
import { radii, sizes, space, type Palette } from '@insurance/tokens';
import { useEffect, useState, type ComponentProps, type PropsWithChildren } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';
import { TextInput } from 'react-native';
import { screenReader } from '../../device/screen-reader';
import { Stack } from '../Stack';
import { fontOf, Text } from '../Text';
import { makeStyles, usePalette } from '../theme';
import { useProblemTexts } from './texts';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function FieldMessage({ id, error }: { id: string; error: FieldError | undefined }) {
  const t = useProblemTexts();
  const message = error && t(toProblemCode(error.message));
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text id={`${id}-error`} role="alert" size="small" strong colour="dangerText">
      {message}
    </Text>
  );
}

interface FrameProps extends PropsWithChildren {
  id: string;
  label: string;
  hint?: string;
  error?: FieldError;
}

/** The label and hint above an input, and its error below. */
export function Field({ id, label, hint, error, children }: FrameProps) {
  return (
    <Stack gap="s">
      <Stack>
        <Text strong>{label}</Text>
        {hint && (
          <Text id={`${id}-hint`} size="small" colour="muted">
            {hint}
          </Text>
        )}
      </Stack>
      {children}
      <FieldMessage id={id} error={error} />
    </Stack>
  );
}

export type NativeInputProps = ComponentProps<typeof TextInput>;

interface InputProps extends NativeInputProps {
  'aria-label': string;
  /** The id of the `Field` whose hint and error describe it. */
  fieldId: string;
  invalid: boolean;
}

export function Input({ fieldId, invalid, style, onBlur, ...rest }: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      selectionColor={palette.brand}
      {...{ 'aria-invalid': invalid, 'aria-describedby': `${fieldId}-hint ${fieldId}-error` }}
      {...rest}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, focused && styles.focused, invalid && styles.invalid, style]}
    />
  );
}

export const inputLook = (palette: Palette) => ({
  ...fontOf('body'),
  minHeight: sizes.target + space.xs,
  minWidth: 0,
  paddingHorizontal: space.m,
  paddingVertical: space.m,
  borderWidth: 1.5,
  borderRadius: radii.control,
  borderColor: palette.inputBorder,
  outlineColor: palette.brand,
  backgroundColor: palette.surface,
  color: palette.text,
});

const useStyles = makeStyles((palette) => ({
  input: inputLook(palette),
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.dangerText, outlineColor: palette.dangerText },
}));
