import { useMemo } from 'react';
import type { Field } from '../../domain/fields';
import type { SubjectType } from '../../domain/subjects';
import { useFieldsQuery } from '../store/fieldsApi';

/** The team's fields for vessels or for ports; none until they have loaded. */
export function useFields(subjectType: SubjectType): Field[] {
  const { currentData } = useFieldsQuery();
  return useMemo(
    () => currentData?.filter(field => field.subjectType === subjectType) ?? [],
    [currentData, subjectType],
  );
}
