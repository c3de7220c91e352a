import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countryName } from '../../../domain/ports/countries';
import { splitChoices } from '../../../domain/vessels/filters';
import { Chip, type Choice, Column, Inline, TextField, type TextFieldProps, Txt } from '../common';
import { countriesLike } from './countriesLike';

interface ManyProps {
  /** The chosen values, separated by commas. */
  value: string | undefined;
  onChange(value: string): void;
}

interface ChipsProps extends ManyProps {
  label: string;
  choices: Choice<string>[];
  /** Between the label and the chips. */
  children?: ReactNode;
}

export const asChoices = (names: readonly string[]): Choice<string>[] =>
  names.map(name => ({ value: name, label: name }));

/** A labelled choice of any number. */
export function ManyChips({ label, choices, value, onChange, children }: ChipsProps) {
  const chosen = splitChoices(value);
  const toggled = (one: string) =>
    chosen.includes(one) ? chosen.filter(other => other !== one) : [...chosen, one];
  return (
    <Column gap="xs" role="group" aria-label={label}>
      <Txt variant="label">{label}</Txt>
      {children}
      <Inline wrap>
        {choices.map(choice => (
          <Chip
            key={choice.value}
            label={choice.label}
            chosen={chosen.includes(choice.value)}
            onPress={() => onChange(toggled(choice.value).join(','))}
          />
        ))}
      </Inline>
    </Column>
  );
}

interface FlagProps extends ManyProps {
  typed: { value: string; onChangeText(text: string): void };
}

export function FlagChips({ value, onChange, typed }: FlagProps) {
  const codes = new Set([...splitChoices(value), ...countriesLike(typed.value)]);
  return (
    <ManyChips
      label="Flag"
      choices={[...codes].map(code => ({ value: code, label: countryName(code) }))}
      value={value}
      onChange={flags => {
        typed.onChangeText('');
        onChange(flags);
      }}
    >
      <TextField
        hideLabel
        label="Find a flag"
        placeholder="Country name or code"
        autoCorrect={false}
        {...typed}
      />
    </ManyChips>
  );
}

interface RangeProps {
  label: string;
  unit?: string;
  min: Partial<TextFieldProps>;
  max: Partial<TextFieldProps>;
}

export function NumberRange({ label, unit, min, max }: RangeProps) {
  const shared = { hideLabel: true, inputMode: 'decimal', unit, style: styles.half } as const;
  return (
    <Column gap="xs">
      <Txt variant="label">{label}</Txt>
      <Inline style={styles.pair}>
        <TextField {...shared} label={`${label} from`} placeholder="From" {...min} />
        <TextField {...shared} label={`${label} to`} placeholder="To" {...max} />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
