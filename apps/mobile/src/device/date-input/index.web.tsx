import type { CSSProperties, Ref } from 'react';
import type { DateInputComponent } from './types';

/** The browser's own field, which can be typed into in the order that its user writes dates. */
export const DateInput: DateInputComponent = ({ ref, style, ...props }) => {
  const { paddingHorizontal, paddingVertical, ...shared } = style;
  return (
    <input
      ref={ref as Ref<HTMLInputElement>}
      type={props.mode}
      value={props.value}
      min={props.min}
      // Without a last day, the year takes six digits.
      max={props.mode === 'date' ? (props.max ?? '9999-12-31') : undefined}
      onChange={(event) => props.onChange(event.target.value)}
      onBlur={props.value ? props.onBlur : undefined}
      aria-label={props.label}
      aria-describedby={props.describedBy}
      aria-invalid={props.invalid}
      style={{
        ...(shared as CSSProperties),
        paddingInline: paddingHorizontal as number,
        paddingBlock: paddingVertical as number,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        fontFamily:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        appearance: 'none',
      }}
    />
  );
};
