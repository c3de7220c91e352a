import { type ReactNode, useState } from 'react';
import type { FilterParams } from '../../../domain/vessels/filters';
import { useFields } from '../../hooks/useFields';
import { useFormat } from '../../hooks/useSession';
import { radius, space, themedStyles, TOUCH_TARGET, usePalette } from '../../styles';
import { Button, Icon, Inline, Touch, Txt } from '../common';
import { summarise } from './filterForm';
import { FilterSheet } from './FilterSheet';

interface Props {
  filters: FilterParams;
  onChange(filters: FilterParams): void;
  /** Before the button, on its line. */
  children?: ReactNode;
}

function SetFilter({ text, onRemove }: { text: string; onRemove(): void }) {
  const styles = useStyles();
  const { ink } = usePalette().tones.info;
  return (
    <Touch aria-label={`Remove filter ${text}`} onPress={onRemove} style={styles.chip}>
      <Txt variant="label" colour={ink} numberOfLines={2} style={styles.label}>
        {text}
      </Txt>
      <Icon name="close" size={18} colour={ink} />
    </Touch>
  );
}

/** The button that opens the filter sheet, and a removable chip for each filter that is set. */
export function FilterBar({ filters, onChange, children }: Props) {
  const [open, setOpen] = useState(false);
  const summaries = summarise(filters, useFields('vessel'), useFormat());
  const without = (params: string[]) =>
    Object.fromEntries(Object.entries(filters).filter(([name]) => !params.includes(name)));

  return (
    <Inline wrap>
      {children}
      <Button kind="secondary" icon="tune-variant" label="Filters" onPress={() => setOpen(true)} />
      {summaries.map(({ text, params }) => (
        <SetFilter key={params[0]} text={text} onRemove={() => onChange(without(params))} />
      ))}
      {open && <FilterSheet filters={filters} onChange={onChange} onClose={() => setOpen(false)} />}
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.tones.info.tint,
  },
  label: { flexShrink: 1 },
}));
