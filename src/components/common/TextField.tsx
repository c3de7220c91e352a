import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { radius, space, textStyles, themedStyles, usePalette } from '../../styles';
import { IconButton } from './Button';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface FrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, outline and error that every kind of field shares. */
export function FieldFrame(props: FrameProps & { focused?: boolean; children: ReactNode }) {
  const { label, hideLabel, error, hint, style, focused, children } = props;
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && <Txt variant="label">{label}</Txt>}
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {children}
      </View>
      {!!error && (
        <Txt role="alert" variant="small" colour={palette.tones.error.ink}>
          {error}
        </Txt>
      )}
      {!!hint && !error && (
        <Txt variant="caption" quiet>
          {hint}
        </Txt>
      )}
    </Column>
  );
}

export interface TextFieldProps extends FrameProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, error, hint, style, icon, unit, trailing, ...input } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, error, hint, style, focused }}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.quiet}
        {...input}
        onFocus={event => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && {
            minHeight: 24 * ((input.numberOfLines ?? 5) + 1),
            textAlignVertical: 'top',
          },
        ]}
      />
      {!!unit && (
        <Txt variant="small" quiet style={styles.unit}>
          {unit}
        </Txt>
      )}
      {trailing}
    </FieldFrame>
  );
}

export function SearchField(props: TextFieldProps & { onChangeText(text: string): void }) {
  const clear = <IconButton label="Clear" icon="close" onPress={() => props.onChangeText('')} />;
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.card,
    backgroundColor: palette.page,
  },
  focused: { borderColor: palette.link, boxShadow: `0 0 0 1px ${palette.link}` },
  wrong: {
    borderColor: palette.tones.error.ink,
    boxShadow: `0 0 0 1px ${palette.tones.error.ink}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  icon: { paddingLeft: space.md },
  unit: { paddingRight: space.md },
}));
