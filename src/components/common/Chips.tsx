import { ScrollView } from 'react-native';
import { formatNumber } from '../../../domain/text';
import { radius, space, themedStyles, TOUCH_TARGET, usePalette, useWide } from '../../styles';
import { Column, Inline } from './Flex';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  count?: number;
  chosen: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'tab';
}

export function Chip({ label, count, chosen, onPress, role = 'checkbox' }: ChipProps) {
  const styles = useStyles();
  const palette = usePalette();
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Touch
      role={role}
      {...state}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Txt variant="label" colour={chosen ? palette.onBrand : palette.text}>
        {count === undefined ? label : `${label} (${formatNumber(count)})`}
      </Txt>
    </Touch>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface GroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function chipsFor<Value>({ choices, value, onChange }: GroupProps<Value>, role: 'radio' | 'tab') {
  return choices.map(choice => (
    <Chip
      key={String(choice.value)}
      role={role}
      label={choice.label}
      count={choice.count}
      chosen={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}

/** A labelled choice of one, for forms. */
export function ChoiceChips<Value>(props: GroupProps<Value>) {
  return (
    <Column gap="xs">
      <Txt variant="label">{props.label}</Txt>
      <Inline wrap role="radiogroup" aria-label={props.label}>
        {chipsFor(props, 'radio')}
      </Inline>
    </Column>
  );
}

/** A screen's tabs. They scroll sideways under a thumb, and wrap where there is a mouse. */
export function TabChips<Value>(props: GroupProps<Value>) {
  const styles = useStyles();
  const wide = useWide();
  const tabs = (
    <Inline wrap={wide} role="tablist" aria-label={props.label}>
      {chipsFor(props, 'tab')}
    </Inline>
  );
  if (wide) return tabs;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {tabs}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.rule,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter },
}));
