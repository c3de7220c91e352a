import { useEffect, useState } from 'react';
import { type TargetType, TRIGGERS } from '../../../domain/alerts/rules';
import { ChoiceChips } from '../../components/common';
import { PortPickerSheet } from '../../components/ports/PortPickerSheet';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import type { Named, RuleForm } from './draft';
import { LineField } from './LineField';
import { PickerField } from './PickerField';
import { RegionPickerSheet } from './RegionPickerSheet';

const LABELS: Record<TargetType, string> = {
  port: 'Port',
  anchorage: 'Anchorage',
  region: 'Region',
  line: 'Line',
};

function PortField({ form }: { form: RuleForm }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PickerField
        label="Port"
        icon="anchor"
        value={form.values.port?.name}
        placeholder="Any port"
        onPress={() => setPicking(true)}
        onClear={() => form.set('port', null)}
      />
      {picking && (
        <PortPickerSheet
          title="Choose a port"
          onPick={({ locode, name }) => {
            form.set('port', { id: locode, name });
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function RegionField({ form }: { form: RuleForm }) {
  const { navigate, setParams } = useScreenNavigation<'RuleEditor'>();
  const { drawnId, drawnName } = useScreenParams<'RuleEditor'>() ?? {};
  const [picking, setPicking] = useState(false);
  const { region } = form.values;

  function pick({ id, name }: Named) {
    form.set('region', { target: id, name });
    setPicking(false);
  }
  function draw() {
    setPicking(false);
    navigate('RegionEditor', { for: 'rule' });
  }
  // The region editor hands back what was drawn there.
  useEffect(() => {
    if (!drawnId || !drawnName) return;
    if (region?.target === drawnId) setParams({ drawnId: undefined, drawnName: undefined });
    else pick({ id: drawnId, name: drawnName });
  });

  return (
    <>
      <PickerField
        label="Region"
        icon="vector-polygon"
        value={region ? (region.name ?? 'A drawn area') : undefined}
        placeholder="Choose a region"
        error={form.errorOf('target')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <RegionPickerSheet onPick={pick} onDraw={draw} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const FIELDS = { port: PortField, anchorage: PortField, region: RegionField, line: LineField };

export function TargetChoice({ form }: { form: RuleForm }) {
  const { trigger, targetType } = form.values;
  const { targets } = TRIGGERS[trigger];
  const Field = FIELDS[targetType];
  return (
    <>
      {targets.includes('region') && (
        <ChoiceChips
          label="Where"
          choices={targets.map(value => ({ value, label: LABELS[value] }))}
          value={targetType}
          onChange={type => form.set('targetType', type)}
        />
      )}
      {trigger !== 'silent' && <Field form={form} />}
    </>
  );
}
