import { useMemo, useState } from 'react';
import * as z from 'zod';
import { newRegionSchema, type Region } from '../../../domain/alerts/regions';
import { countOf } from '../../../domain/text';
import { drawnShapes, type Points } from '../../components/alerts/drawing';
import { PointEntry } from '../../components/alerts/PointEntry';
import {
  Button,
  Column,
  Confirm,
  IconButton,
  Inline,
  Notice,
  TextField,
  Txt,
} from '../../components/common';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ABOVE_BOTTOM_CARD, BottomCard } from '../../components/map/BottomCard';
import { OverlayMap } from '../../components/map/OverlayMap';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useDeleteRegionMutation, useSaveRegionMutation } from '../../store/regionsApi';

const formSchema = z.preprocess(
  ({ name, corners }: { name: string; corners: Points }) => ({
    name,
    geometry: { type: 'Polygon', coordinates: [corners] },
  }),
  newRegionSchema,
);

interface Props {
  /** Left out for a new region. */
  saved?: { id: string; name: string; corners: Points };
  onSaved(region: Region): void;
}

export function RegionForm({ saved, onSaved }: Props) {
  const { goBack } = useScreenNavigation();
  const [saveRegion] = useSaveRegionMutation();
  const [deleteRegion] = useDeleteRegionMutation();
  const [deleting, setDeleting] = useState(false);
  const [typing, setTyping] = useState(false);
  const form = useForm({
    schema: formSchema,
    initialValues: { name: saved?.name ?? '', corners: saved?.corners ?? [] },
    onSubmit: async region => onSaved(await saveRegion({ ...region, id: saved?.id }).unwrap()),
  });
  const { corners } = form.values;
  const features = useMemo(() => drawnShapes(corners, 'area'), [corners]);
  const [fit, setFit] = useState(features);
  const setCorners = (points: Points) => form.set('corners', points);

  function addTyped(point: number[]) {
    setCorners([...corners, point]);
    setFit(drawnShapes([...corners, point], 'area'));
  }

  return (
    <Screen
      fill
      title={saved?.name ?? 'New region'}
      actions={[
        saved && {
          label: 'Delete region',
          icon: 'delete-outline',
          onPress: () => setDeleting(true),
        },
      ]}
    >
      <OverlayMap
        label="Map to draw the region on"
        features={features}
        fit={fit}
        padding={ABOVE_BOTTOM_CARD}
        onPress={({ lat, lon }, pressed) =>
          setCorners(
            pressed ? corners.filter((_, i) => String(i) !== pressed) : [...corners, [lon, lat]],
          )
        }
      />
      <BottomCard>
        <Inline gap="none">
          <Column fill gap="none" role="status">
            <Txt variant="row">{countOf(corners.length, 'corner')}</Txt>
            <Txt variant="small" quiet>
              Tap round the edge, in order. Tap a corner to remove it.
            </Txt>
          </Column>
          <IconButton
            label="Undo the last corner"
            icon="undo"
            disabled={corners.length === 0}
            onPress={() => setCorners(corners.slice(0, -1))}
          />
          <IconButton
            label="Type positions"
            icon="keyboard-outline"
            onPress={() => setTyping(!typing)}
          />
        </Inline>
        {typing && <PointEntry onAdd={addTyped} />}
        <TextField label="Name" {...form.field('name')} />
        <Notice tone="error" text={form.errorOf('geometry') ?? form.failure} />
        <Button label="Save region" busy={form.busy} onPress={form.submit} />
      </BottomCard>
      {form.dirty && !form.busy && !deleting && <DiscardGuard what="This region" />}
      {saved && deleting && (
        <Confirm
          title={`Delete ${saved.name}?`}
          text="It goes for the whole team, and every rule that watches it is switched off."
          confirmLabel="Delete"
          onConfirm={() => deleteRegion(saved.id).unwrap().then(goBack)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
