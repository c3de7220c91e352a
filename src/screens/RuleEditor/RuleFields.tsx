import { type Trigger, TRIGGERS, triggerSchema } from '../../../domain/alerts/rules';
import { ChoiceChips, Row, TextField, Toggle } from '../../components/common';
import { useWorkspace } from '../../hooks/useSession';
import type { RuleForm } from './draft';
import { SubjectChoice } from './SubjectChoice';
import { TargetChoice } from './TargetChoice';

const TRIGGER_CHOICES = triggerSchema.options.map(value => ({
  value,
  label: TRIGGERS[value].label,
}));

interface OptionProps {
  form: RuleForm;
  name: 'includePredicted' | 'email';
  title: string;
  caption: string;
}

function Option({ form, name, ...row }: OptionProps) {
  const toggle = (
    <Toggle label={row.title} value={form.values[name]} onChange={on => form.set(name, on)} />
  );
  return <Row {...row} controls={toggle} />;
}

export function RuleFields({ form }: { form: RuleForm }) {
  const { user } = useWorkspace();
  const { trigger, targetType, hours } = form.values;

  function chooseTrigger(chosen: Trigger) {
    const { targets, defaultHours } = TRIGGERS[chosen];
    form.set('trigger', chosen);
    if (!targets.includes(targetType)) form.set('targetType', targets[0]);
    if (!hours && defaultHours) form.set('hours', String(defaultHours));
  }

  return (
    <>
      <SubjectChoice form={form} />
      <ChoiceChips
        label="When"
        choices={TRIGGER_CHOICES}
        value={trigger}
        onChange={chooseTrigger}
      />
      <TargetChoice form={form} />
      {!!TRIGGERS[trigger].defaultHours && (
        <TextField
          label={trigger === 'etaSlip' ? 'By more than' : 'For at least'}
          unit="hours"
          inputMode="decimal"
          {...form.field('hours')}
        />
      )}
      {trigger === 'destSet' && (
        <Option
          form={form}
          name="includePredicted"
          title="Include predicted destinations"
          caption="Estimated from her course and past calls, when she reports none"
        />
      )}
      <Option
        form={form}
        name="email"
        title="Also send an e-mail"
        caption={`To ${user.email}, even when Roadstead is closed`}
      />
    </>
  );
}
