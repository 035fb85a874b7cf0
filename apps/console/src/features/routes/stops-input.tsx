import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
} from '@dnd-kit/core';
import {
  arrayMove,
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import CloseIcon from '@mui/icons-material/Close';
import DragIcon from '@mui/icons-material/DragIndicator';
import Box from '@mui/material/Box';
import IconButton from '@mui/material/IconButton';
import Typography from '@mui/material/Typography';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ActiveStatus, Arch, useFormats, useText, type Text } from '../../kit';
import { ShopPicker } from './shop-picker';
import type { Stop } from './stop';

const ROW = {
  position: 'relative',
  display: 'flex',
  alignItems: 'center',
  gap: 1.5,
  py: 0.5,
  borderBottom: 1,
  borderColor: 'divider',
};

interface StopRowProps {
  stop: Stop;
  place: number;
  onRemove: () => void;
}

function StopRow({ stop, place, onRemove }: StopRowProps): ReactElement {
  const t = useText();
  const formats = useFormats();
  const {
    attributes,
    listeners,
    setNodeRef,
    setActivatorNodeRef,
    transform,
    transition,
    isDragging,
  } = useSortable({ id: stop.id, attributes: { roleDescription: t('routes.movable') } });
  return (
    <Box
      component="li"
      ref={setNodeRef}
      style={{ transform: CSS.Translate.toString(transform && { ...transform, x: 0 }), transition }}
      sx={{ ...ROW, ...(isDragging && { zIndex: 1, bgcolor: 'look.glaze' }) }}
    >
      <IconButton
        ref={setActivatorNodeRef}
        {...attributes}
        {...listeners}
        aria-label={t('routes.move', { name: stop.name })}
        sx={{ cursor: 'grab', touchAction: 'none' }}
      >
        <DragIcon />
      </IconButton>
      <Arch widthPx={32} filled={isDragging}>
        {formats.number(place)}
      </Arch>
      <Typography sx={{ flex: 1, fontWeight: 800 }}>
        <bdi>{stop.name}</bdi> {!stop.active && <ActiveStatus active={false} />}
      </Typography>
      <Typography variant="body2" sx={{ color: 'text.secondary' }}>
        <bdi>{stop.area}</bdi>
      </Typography>
      <IconButton aria-label={t('routes.takeOff', { name: stop.name })} onClick={onRemove}>
        <CloseIcon fontSize="small" />
      </IconButton>
    </Box>
  );
}

/** What a screen reader says while a shop is moved. */
function announcementsFor(stops: Stop[], t: Text): Announcements {
  const at: Announcements['onDragOver'] = ({ active, over }) =>
    t('routes.atPlace', {
      name: stops.find(({ id }) => id === active.id)?.name ?? '',
      place: stops.findIndex(({ id }) => id === (over ?? active).id) + 1,
    });
  return {
    onDragStart: ({ active }) => at({ active, over: null }),
    onDragOver: at,
    onDragEnd: at,
    onDragCancel: ({ active }) => at({ active, over: null }),
  };
}

/** The route's shops in visiting order, moved by dragging or with the keyboard. */
export function StopsInput(): ReactElement {
  const t = useText();
  const { field } = useController<{ stops: Stop[] }, 'stops'>({ name: 'stops' });
  const stops = field.value;
  const ids = stops.map(({ id }) => id);
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, { coordinateGetter: sortableKeyboardCoordinates }),
  );
  const drop = ({ active, over }: DragEndEvent): void => {
    if (!over) return;
    field.onChange(arrayMove(stops, ids.indexOf(String(active.id)), ids.indexOf(String(over.id))));
  };
  const accessibility = {
    announcements: announcementsFor(stops, t),
    screenReaderInstructions: { draggable: t('routes.shopsHint') },
  };
  return (
    <>
      <ShopPicker taken={new Set(ids)} onPick={(stop) => field.onChange([...stops, stop])} />
      {stops.length === 0 && (
        <Typography sx={{ color: 'text.secondary', py: 2 }}>{t('routes.noShops')}</Typography>
      )}
      <DndContext
        sensors={sensors}
        collisionDetection={closestCenter}
        accessibility={accessibility}
        onDragEnd={drop}
      >
        <SortableContext items={ids} strategy={verticalListSortingStrategy}>
          <Box component="ol" sx={{ listStyle: 'none', p: 0, mb: 0 }}>
            {stops.map((stop, index) => (
              <StopRow
                key={stop.id}
                stop={stop}
                place={index + 1}
                onRemove={() => field.onChange(stops.toSpliced(index, 1))}
              />
            ))}
          </Box>
        </SortableContext>
      </DndContext>
    </>
  );
}
