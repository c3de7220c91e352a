import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions } from 'react-native';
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
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({ label, count, chosen, onPress, role = 'checkbox', onLayout }: ChipProps) {
  const styles = useStyles();
  const palette = usePalette();
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Touch
      role={role}
      {...state}
      onLayout={onLayout}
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

function chipsFor<Value>(
  { choices, value, onChange }: GroupProps<Value>,
  role: 'radio' | 'tab',
  onChosenLayout?: ChipProps['onLayout'],
) {
  return choices.map(choice => (
    <Chip
      key={String(choice.value)}
      role={role}
      label={choice.label}
      count={choice.count}
      chosen={choice.value === value}
      onPress={() => onChange(choice.value)}
      onLayout={choice.value === value ? onChosenLayout : undefined}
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
  const strip = useRef<ScrollView>(null);
  const room = useWindowDimensions().width - 2 * space.gutter;

  // A link can open a tab that lies beyond the edge.
  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.x + layout.width <= room) return;
    strip.current?.scrollTo({ x: layout.x - (room - layout.width) / 2, animated: false });
  }

  const tabs = (
    <Inline wrap={wide} role="tablist" aria-label={props.label}>
      {chipsFor(props, 'tab', bringIntoView)}
    </Inline>
  );
  if (wide) return tabs;
  return (
    <ScrollView
      ref={strip}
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
