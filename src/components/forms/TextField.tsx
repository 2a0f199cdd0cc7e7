import {Input, type InputProps} from '@rneui/themed';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, type TextInput, type TextInputProps} from 'react-native';
import {usePalette} from '../../theme/themedStyles';
import {Icon} from '../Icon';
import {Text} from '../Text';

export interface TextFieldHandle {
  focus(): void;
  clear(): void;
}

/** No `value` or `maxLength`: rewriting a field breaks Japanese composition on iOS. Change its `key` to reset it. */
export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'style'
> {
  label: string;
  error?: string;
  /** A search box shows its label inside. */
  search?: boolean;
  /** Stands inside the box, at the right. */
  accessory?: ReactElement<object>;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  error,
  search = false,
  accessory,
  defaultValue,
  onFocus,
  onBlur,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const colors = usePalette();
  const [initialText] = useState(defaultValue);
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput & InputProps>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => input.current?.focus(),
      clear: () => input.current?.clear(),
    }),
    [],
  );
  const accent = error ? colors.danger : colors.primary;
  return (
    <Input
      ref={input}
      aria-label={label}
      // Phones don't announce an alert, so the error is read with the field.
      accessibilityHint={error}
      // iOS brings a multiline field above the keyboard only if it can't scroll by itself.
      scrollEnabled={props.multiline ? false : undefined}
      defaultValue={initialText}
      placeholder={search ? label : undefined}
      label={
        search ? undefined : (
          <Text size="small" tone="secondary" style={styles.label}>
            {label}
          </Text>
        )
      }
      leftIcon={search ? <Icon name="magnify" tone="secondary" /> : undefined}
      leftIconContainerStyle={styles.searchIcon}
      rightIcon={accessory}
      rightIconContainerStyle={styles.accessory}
      errorMessage={error}
      errorProps={error ? {role: 'alert'} : undefined}
      inputContainerStyle={[
        search && {backgroundColor: colors.card},
        (focused || Boolean(error)) && {borderColor: accent},
        focused && {boxShadow: `0 0 0 1px ${accent}`},
      ]}
      // Always an array: Elements lets a bare undefined replace the theme's style.
      inputStyle={[styles.text, props.multiline && styles.multiline]}
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: {marginBottom: 3},
  searchIcon: {paddingLeft: 12, paddingRight: 0},
  accessory: {paddingRight: 0},
  // The whole box shows the focus, icons included.
  text: {outlineStyle: 'solid', outlineWidth: 0},
  multiline: {minHeight: 76, textAlignVertical: 'top'},
});
