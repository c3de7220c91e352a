import { StyleSheet } from 'react-native';
import { FieldFrame, Icon, IconButton, type IconName, Touch, Txt } from '../../components/common';
import { space, TOUCH_TARGET } from '../../styles';

interface Props {
  label: string;
  icon: IconName;
  value: string | undefined;
  placeholder: string;
  error?: string;
  onPress(): void;
  /** Goes back to the placeholder. */
  onClear?(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ label, icon, value, placeholder, error, onPress, onClear }: Props) {
  return (
    <FieldFrame label={label} error={error}>
      <Touch
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={styles.field}
      >
        <Icon name={icon} />
        <Txt quiet={!value && !onClear} numberOfLines={1} style={styles.value}>
          {value ?? placeholder}
        </Txt>
        {!(value && onClear) && <Icon name="chevron-down" />}
      </Touch>
      {!!value && onClear && <IconButton label={placeholder} icon="close" onPress={onClear} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
});
