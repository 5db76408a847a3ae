import type { FieldRule } from '@chicken-mutton/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps extends FieldProps {
  name: string;
  rule: FieldRule;
  /** Reshapes the text as it is typed. */
  format?: (typed: string) => string;
}

/** A Field of the enclosing react-hook-form, checked by one of the rules that the server also uses. */
export function FormField({ name, rule, format, onChangeText, ...props }: FormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({
    name,
    rules: {
      validate(typed) {
        const parsed = rule(typed);
        return parsed.ok || parsed.message;
      },
    },
  });
  return (
    <Field
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(typed) => {
        onChangeText?.(typed);
        onChange(format ? format(typed) : typed);
      }}
      {...props}
    />
  );
}
