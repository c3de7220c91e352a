import { StyleSheet } from 'react-native';
import { FieldFrame, Icon, IconButton, Touch, Txt } from '../../components/common';
import { space, TOUCH_TARGET } from '../../styles';

interface Props {
  label: string;
  value?: string;
  placeholder: string;
  error?: string;
  hint?: string;
  /** Shares a row with another field. */
  half?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickField({ value, placeholder, half, onPress, onClear, ...frame }: Props) {
  const clearable = value !== undefined && onClear;
  return (
    <FieldFrame {...frame} style={half && styles.fill}>
      <Touch
        aria-label={`${frame.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={styles.choice}
      >
        <Txt quiet={value === undefined} numberOfLines={1} style={styles.fill}>
          {value ?? placeholder}
        </Txt>
        {!clearable && <Icon name="menu-down" />}
      </Touch>
      {clearable && <IconButton label={`Clear ${frame.label}`} icon="close" onPress={onClear} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
});
