import { type ComponentProps, useState } from 'react';
import { PortPickerSheet } from '../../components/ports/PortPickerSheet';
import { PickField } from './PickField';
import { type RoutePlan, usePort } from './useRoutePlan';

interface Props extends Pick<
  ComponentProps<typeof PickField>,
  'label' | 'placeholder' | 'hint' | 'half'
> {
  form: RoutePlan['form'];
  name: 'fromLocode' | 'destLocode' | 'lastPortLocode';
  optional?: boolean;
}

export function PortField({ form, name, optional, ...field }: Props) {
  const [picking, setPicking] = useState(false);
  const locode = form.values[name];
  const port = usePort(locode);
  return (
    <>
      <PickField
        {...field}
        value={port?.name ?? locode}
        error={form.errorOf(name)}
        onPress={() => setPicking(true)}
        onClear={optional ? () => form.set(name, undefined) : undefined}
      />
      {picking && (
        <PortPickerSheet
          title={field.label}
          onClose={() => setPicking(false)}
          onPick={picked => {
            form.set(name, picked.locode);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
