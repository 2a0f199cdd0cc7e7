import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import {useBackUp} from '../../components/backup/useBackUp';
import {useToday} from '../../context/useToday';
import {layout} from '../../theme/layout';
import type {EventSummary} from '../../types/booth';
import {EventRow} from './EventRow';
import {useEventActions} from './useEventActions';

export function EventList({
  events,
}: {
  events: readonly EventSummary[];
}): ReactElement {
  const today = useToday();
  const {backUp, progressSheet} = useBackUp();
  const act = useEventActions(backUp);
  return (
    <>
      <FlatList
        data={events}
        keyExtractor={event => event.id}
        renderItem={({item}) => (
          <EventRow event={item} isToday={item.date === today} onAction={act} />
        )}
        initialNumToRender={7}
        windowSize={5}
        contentContainerStyle={[layout.page, layout.aboveFab]}
      />
      {progressSheet}
    </>
  );
}
