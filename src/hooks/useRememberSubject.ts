import { useEffect } from 'react';
import type { NamedSubject } from '../../domain/subjects';
import { rememberSubject } from '../store/savedSubjects';
import { useAppDispatch } from './useStore';

/** Counts a vessel or port as recent, so that it is kept for working with no connection. */
export function useRememberSubject(subject: NamedSubject | undefined): void {
  const dispatch = useAppDispatch();
  const { subjectType, subjectId, subjectName } = subject ?? {};
  useEffect(() => {
    if (!subjectType || !subjectId || !subjectName) return;
    void dispatch(rememberSubject({ subjectType, subjectId, subjectName }));
  }, [dispatch, subjectType, subjectId, subjectName]);
}
