import { Card, ChoiceChips } from '../../components/common';
import { useFailureBanner } from '../../hooks/useBanner';
import { useWorkspace } from '../../hooks/useSession';
import { useChangeProfileMutation } from '../../store/accountApi';

const UNITS = [
  { name: 'distanceUnit', label: 'Distance', labels: { nm: 'Nautical miles', km: 'Kilometres' } },
  { name: 'lengthUnit', label: 'Length and draught', labels: { m: 'Metres', ft: 'Feet' } },
  { name: 'timeZone', label: 'Times', labels: { utc: 'UTC', local: 'Local time' } },
] as const;

export function UnitChoices() {
  const { preferences } = useWorkspace().user;
  const [changeProfile] = useChangeProfileMutation();
  const showFailure = useFailureBanner();
  return (
    <Card>
      {UNITS.map(({ name, label, labels }) => (
        <ChoiceChips
          key={name}
          label={label}
          choices={Object.entries(labels).map(([value, text]) => ({ value, label: text }))}
          value={preferences[name]}
          onChange={value =>
            changeProfile({ preferences: { [name]: value } })
              .unwrap()
              .catch(showFailure)
          }
        />
      ))}
    </Card>
  );
}
