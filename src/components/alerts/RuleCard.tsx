import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { AlertRule } from '../../../domain/alerts/rules';
import { ruleCondition, ruleSentence } from '../../../domain/alerts/sentence';
import { useFailureBanner } from '../../hooks/useBanner';
import { useDeleteRuleMutation, useSwitchRuleMutation } from '../../store/alertsApi';
import { space, usePalette } from '../../styles';
import { Card, Column, Confirm, Icon, IconButton, Inline, Pill, Toggle, Txt } from '../common';
import { TRIGGER_ICONS } from './triggerIcons';

export function RuleCard({ rule, onEdit }: { rule: AlertRule; onEdit(): void }) {
  const palette = usePalette();
  const showFailure = useFailureBanner();
  const [switchRule] = useSwitchRuleMutation();
  const [deleteRule] = useDeleteRuleMutation();
  const [deleting, setDeleting] = useState(false);
  const { id, subjectName, enabled, disabledReason } = rule;
  const condition = ruleCondition(rule);
  const name = `${subjectName} ${condition}`;

  return (
    <Card style={styles.card}>
      <Inline gap="md">
        <Icon name={TRIGGER_ICONS[rule.trigger]} colour={enabled ? palette.control : undefined} />
        <Column fill gap="none">
          <Txt variant="row">{subjectName}</Txt>
          <Txt variant="small" quiet>
            When {rule.subjectType === 'list' ? 'a vessel in this list' : 'she'} {condition}
          </Txt>
        </Column>
        <Toggle
          label={name}
          value={enabled}
          disabled={!!disabledReason}
          onChange={on => switchRule({ id, enabled: on }).unwrap().catch(showFailure)}
        />
      </Inline>
      <Inline gap="none">
        <Inline fill wrap gap="xs" style={styles.pills}>
          {disabledReason ? (
            <Pill tone="warning" label={disabledReason} />
          ) : (
            <Pill tone={enabled ? 'good' : 'neutral'} label={enabled ? 'On' : 'Off'} />
          )}
          {rule.email && <Pill label="E-mail" />}
        </Inline>
        <IconButton label={`Edit: ${name}`} icon="pencil-outline" onPress={onEdit} />
        <IconButton
          label={`Delete: ${name}`}
          icon="delete-outline"
          onPress={() => setDeleting(true)}
        />
      </Inline>
      {deleting && (
        <Confirm
          title="Delete this rule?"
          text={`“${ruleSentence(rule)}” Its past events stay in your feed.`}
          confirmLabel="Delete rule"
          onConfirm={() => deleteRule(id).unwrap()}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.md, paddingRight: space.sm, paddingBottom: space.xs },
  pills: { paddingLeft: space.lg + space.md },
});
