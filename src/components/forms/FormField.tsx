import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {describeError} from '../../i18n/describeError';
import {usePalette} from '../../theme/themedStyles';
import {TextField, type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'error' | 'defaultValue' | 'ref' | 'onChangeText'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The domain's reader for this input. What it refuses is said under the field. */
  parse(typed: string): unknown;
}

/** A text field of a react-hook-form form. The form holds the text just as it was typed. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  parse,
  ...props
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const validate = (typed: string): true | string => {
    try {
      parse(typed);
      return true;
    } catch (error) {
      return describeError(t, error);
    }
  };
  const {field, fieldState} = useController({control, name, rules: {validate}});
  // A phone puts a field's first text back when its colour or size changes, so it restarts from the form's.
  const look = `${usePalette().text} ${useWindowDimensions().fontScale}`;
  return (
    <TextField
      key={look}
      {...props}
      ref={field.ref}
      defaultValue={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
