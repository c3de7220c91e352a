import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Arrival, Reach } from '../../../domain/ports/arrivals';
import type { PassageId } from '../../../domain/routes/passages';
import { countOf } from '../../../domain/text';
import { filtersIn, replaceFilters } from '../../../domain/vessels/filters';
import { describeHidden } from '../../../domain/vessels/search';
import { loadLabel } from '../../../domain/vessels/vessel';
import {
  Button,
  Chip,
  Column,
  DateField,
  EmptyState,
  Inline,
  Notice,
  Pill,
  type TableColumn,
  TextField,
  Txt,
} from '../../components/common';
import { ListSheet } from '../../components/lists/ListSheet';
import { arrivalColumns } from '../../components/ports/arrivalColumns';
import { ShipList } from '../../components/ports/ShipList';
import { Screen } from '../../components/Screen';
import { FilterBar } from '../../components/vessels/FilterBar';
import { useAddressSorting } from '../../hooks/useAddressSorting';
import { useScreenNavigation, useScreenParams } from '../../hooks/useScreen';
import { useFormat } from '../../hooks/useSession';
import {
  type PortQuestion,
  useLazyReachIdsQuery,
  usePortQuery,
  useReachInfiniteQuery,
} from '../../store/portsApi';
import { useReachTerms } from './useReachTerms';

const RED_SEA: PassageId = 'bab-el-mandeb';
const NO_ANSWER = { currentData: { pages: [] }, hasNextPage: false };

const DESTINATION: TableColumn<Arrival> = {
  key: 'bound',
  title: 'Reported destination',
  grow: 1.6,
  cell: ({ vessel }) => vessel.position?.reportedDest,
};

interface SummaryProps {
  question: PortQuestion;
  answer: Reach;
  portName: string;
}

function Summary({ question, answer, portName }: SummaryProps) {
  const format = useFormat();
  const { navigate } = useScreenNavigation();
  const [fetchIds] = useLazyReachIdsQuery();
  const [saving, setSaving] = useState(false);
  return (
    <Inline>
      <Column fill gap="none">
        <Txt role="status" variant="row">
          {countOf(answer.total, 'ship')} can get there
        </Txt>
        <Txt variant="caption" quiet>
          Estimated by sea, if each set out now
        </Txt>
      </Column>
      <Button icon="playlist-plus" label="Save as list" onPress={() => setSaving(true)} />
      {saving && (
        <ListSheet
          content={{
            type: 'vessel',
            name: `${portName.slice(0, 40)} by ${format.date(question.by)}`,
            itemIds: () => fetchIds(question).unwrap(),
          }}
          onSaved={({ id }) => navigate('ListDetail', { id })}
          onClose={() => setSaving(false)}
        />
      )}
    </Inline>
  );
}

export function ReachScreen() {
  const format = useFormat();
  const { setParams } = useScreenNavigation<'Reach'>();
  const params = useScreenParams<'Reach'>();
  const { locode, avoid } = params;
  const portName = usePortQuery(locode).currentData?.name ?? locode;
  const filters = filtersIn(params);
  const { sortParams } = useAddressSorting();
  const { terms, deadlineField, speedField } = useReachTerms();
  const question = terms && { ...filters, ...sortParams, ...terms, locode, avoid };
  const query = useReachInfiniteQuery(question ?? skipToken);
  const answer = query.currentData?.pages[0];

  const header = (
    <>
      <Inline wrap style={styles.terms}>
        <Column style={styles.deadline}>
          <DateField
            label="Arrive by"
            mode="datetime"
            hint={terms && format.dateTime(terms.by)}
            {...deadlineField}
          />
        </Column>
        <TextField
          label="Speed"
          unit="kn"
          inputMode="decimal"
          style={styles.speed}
          {...speedField}
        />
      </Inline>
      <FilterBar filters={filters} onChange={next => setParams(replaceFilters(filters, next))}>
        <Chip
          label="Avoid Bab-el-Mandeb"
          chosen={!!avoid}
          onPress={() => setParams({ avoid: avoid ? undefined : RED_SEA })}
        />
      </FilterBar>
      <Notice icon="eye-off-outline" text={answer && describeHidden(answer.hidden)} />
      {question && !!answer?.total && <Summary {...{ question, answer, portName }} />}
    </>
  );
  const empty = question ? (
    <EmptyState
      icon="radar"
      title="No ship can get there in time"
      text="Try a later date, a higher speed or fewer filters."
    />
  ) : (
    <EmptyState
      icon="radar"
      title="Set a time and a speed"
      text="Ships are listed once both are valid."
    />
  );
  const card = (item: Arrival) => ({
    detail: (
      <Pill label={item.distanceNm === 0 ? 'In the port' : format.distance(item.distanceNm)} />
    ),
    note: [
      `Earliest ${format.dateTime(item.etaUtc)}`,
      item.loadCondition !== 'unknown' && `${loadLabel(item.loadCondition)} (est.)`,
    ]
      .filter(Boolean)
      .join(' · '),
  });

  return (
    <Screen fill title="Who can get there" subtitle={portName}>
      <ShipList
        what="Finding ships"
        query={question ? query : { ...query, ...NO_ANSWER }}
        columns={[...arrivalColumns(format, format.dateTime), DESTINATION]}
        {...{ card, header, empty }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { maxWidth: 480, alignItems: 'flex-start' },
  deadline: { flexGrow: 3, flexBasis: 230 },
  speed: { flexGrow: 1, flexBasis: 96 },
});
