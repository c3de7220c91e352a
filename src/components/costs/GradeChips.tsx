import { type Grade, GRADES } from '../../../domain/bunkers/grades';
import { ChoiceChips } from '../common';

const CHOICES = GRADES.map(grade => ({ value: grade, label: grade }));

export function GradeChips(props: { value: Grade; onChange(grade: Grade): void }) {
  return <ChoiceChips label="Fuel grade" choices={CHOICES} {...props} />;
}
