import { useContext, useEffect, useId, useRef, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/theme';
import { classes } from './classes';
import { FocusedField } from './FormScroll';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  icon?: Glyph;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  trailing?: ReactElement | null;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  icon,
  error,
  hint,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const box = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedField);
  useEffect(() => {
    if (!focused || !focusedFieldRef) return;
    const own = box.current;
    focusedFieldRef.current = own;
    return () => {
      if (focusedFieldRef.current === own) focusedFieldRef.current = null;
    };
  }, [focused, focusedFieldRef]);
  const messageId = useId();
  const message = error ?? hint;
  const border = error ? 'border-danger' : focused ? 'border-brand' : 'border-mist';
  return (
    <View ref={box} collapsable={false} className={classes('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <View
        className={classes(
          'flex-row items-center gap-2.5 rounded-control px-3.5',
          focused ? '-m-px border-2' : 'border',
          props.readOnly ? 'bg-ground' : 'bg-white',
          border,
        )}
      >
        {icon && <Icon icon={icon} size={18} color={focused ? 'brand' : 'hint'} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={message ? messageId : undefined}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.hint}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={classes(
            'min-w-0 flex-1 py-3 font-medium text-input text-ink',
            props.multiline ? 'min-h-[76px]' : 'min-h-field',
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {message ? (
        <Text id={messageId} role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}
