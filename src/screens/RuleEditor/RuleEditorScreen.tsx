import { skipToken } from '@reduxjs/toolkit/query';
import { vesselTitle } from '../../../domain/vessels/vessel';
import { Button, Notice, Txt, Waiting } from '../../components/common';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { useBanner } from '../../hooks/useBanner';
import { useForm } from '../../hooks/useForm';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useRuleQuery, useSaveRuleMutation } from '../../store/alertsApi';
import { useListQuery } from '../../store/listsApi';
import { useVesselQuery } from '../../store/vesselsApi';
import { BLANK_DRAFT, type Draft, draftOf, draftSchema, sentenceOf } from './draft';
import { RuleFields } from './RuleFields';

interface Props {
  title: string;
  ruleId: string | undefined;
  draft: Draft;
}

function Editor({ title, ruleId, draft }: Props) {
  const navigation = useScreenNavigation();
  const showBanner = useBanner();
  const [saveRule] = useSaveRuleMutation();
  const form = useForm({
    schema: draftSchema,
    initialValues: draft,
    async onSubmit(rule) {
      await saveRule({ ...rule, id: ruleId }).unwrap();
      const cameFromAlerts = navigation.getState().routes.at(-2)?.name === 'Alerts';
      if (cameFromAlerts) return navigation.popTo('Alerts', { tab: 'rules' });
      showBanner({
        icon: 'bell-check-outline',
        title: 'Rule saved',
        path: '/app/alerts?tab=rules',
      });
      navigation.goBack();
    },
  });

  const footer = (
    <>
      <Txt role="status" variant="row">
        {sentenceOf(form.values)}
      </Txt>
      <Notice tone="error" text={form.failure} />
      <Button label="Save rule" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <RuleFields form={form} />
      {form.dirty && !form.busy && <DiscardGuard what="This rule" />}
    </Screen>
  );
}

export function RuleEditorScreen() {
  const { ruleId, vesselId, listId } = useScreenParams<'RuleEditor'>() ?? {};
  const rule = useRuleQuery(ruleId ?? skipToken);
  const vessel = useVesselQuery(vesselId ?? skipToken);
  const list = useListQuery(listId ?? skipToken);
  const title = ruleId ? 'Edit rule' : 'New rule';

  const awaited = [rule, vessel, list].find(query => !query.isUninitialized && !query.currentData);
  if (awaited) {
    return (
      <Screen title={title}>
        <Waiting query={awaited} what="The rule editor" />
      </Screen>
    );
  }
  const fresh: Draft = {
    ...BLANK_DRAFT,
    subjectType: list.data ? 'list' : 'vessel',
    vessel: vessel.data ? { id: vessel.data.id, name: vesselTitle(vessel.data) } : null,
    list: list.data ?? null,
  };
  const draft = rule.data ? draftOf(rule.data) : fresh;
  return <Editor key={ruleId ?? vesselId ?? listId} title={title} ruleId={ruleId} draft={draft} />;
}
