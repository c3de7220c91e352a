import { ListLayerToggle, ListRow } from '../../components/lists/ListRow';
import { Button, Loaded, Section, Sheet, Txt } from '../../components/common';
import { LayerToggles } from '../../components/layers/LayerToggles';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useListsInfiniteQuery } from '../../store/listsApi';
import { BaseMapChoice } from './BaseMapChoice';

function ListLayers() {
  const query = useListsInfiniteQuery({});
  return (
    <Loaded query={query} what="Choosing lists">
      {({ pages }) => (
        <>
          {pages
            .flatMap(page => page.items)
            .map(list => (
              <ListRow key={list.id} list={list} controls={<ListLayerToggle list={list} />} />
            ))}
          <Txt variant="small" quiet>
            {pages[0].items.length === 0
              ? 'Make a list in the Lists tab, and show it here in its own colour.'
              : 'A list is shown or hidden for the whole team.'}
          </Txt>
          {query.hasNextPage && (
            <Button
              kind="plain"
              label="More lists"
              busy={query.isFetching}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

export function LayerSheet({ onClose }: { onClose(): void }) {
  const { baseMap, deviceMap, zones, choose } = useMapChoices();
  return (
    <Sheet tall title="Layers" onClose={onClose}>
      <BaseMapChoice
        value={baseMap}
        onChange={chosen => choose({ baseMap: chosen === deviceMap ? null : chosen })}
      />
      <Section title="Lists">
        <ListLayers />
      </Section>
      <Section title="Information">
        <LayerToggles shown={zones} onChange={shown => choose({ zones: shown })} />
      </Section>
    </Sheet>
  );
}
