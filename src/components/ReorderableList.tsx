import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useDependencies } from '../contexts/DependenciesProvider';
import { useModal } from '../hooks/useModal';
import { findDropIndex } from '../utils/findDropIndex';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

/** Shorter than a scroll view's own threshold, so that the handle wins the gesture. */
const DRAG_ACTIVATION_DISTANCE = 4;

interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

interface ReorderableListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  getHandleLabel: (index: number) => string;
  /** Place `handle` inside the row. Space between rows must be the row's own padding. */
  renderRow: (item: Item, index: number, handle: ReactNode) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/**
 * A short list inside a scroll view. Dragging a row's handle moves the row; tapping it offers Move
 * up and Move down, for screen readers and for anyone who cannot drag.
 */
export function ReorderableList<Item>({
  items,
  getKey,
  getHandleLabel,
  renderRow,
  onMove,
}: ReorderableListProps<Item>) {
  const { t } = useTranslation('prepare');
  const { haptics } = useDependencies();
  const moveSheet = useModal<number>();
  const heightsByKey = useRef(new Map<string, number>());
  const [translateY] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<Drag | null>(null);
  const sheetIndex = moveSheet.subject ?? 0;

  function measureDrag(fromIndex: number, distance: number): Drag {
    const heights = items.map((item, index) => heightsByKey.current.get(getKey(item, index)) ?? 0);
    const toIndex = findDropIndex(heights, fromIndex, distance);
    return { fromIndex, toIndex, rowHeight: heights[fromIndex] ?? 0 };
  }

  function updateDrag(fromIndex: number, distance: number) {
    translateY.setValue(distance);
    const nextDrag = measureDrag(fromIndex, distance);
    if (nextDrag.toIndex !== drag?.toIndex) {
      haptics.play('selection');
      setDrag(nextDrag);
    }
  }

  function endDrag(fromIndex: number, distance: number) {
    setDrag(null);
    const { toIndex } = measureDrag(fromIndex, distance);
    if (toIndex !== fromIndex) {
      onMove(fromIndex, toIndex);
    }
  }

  return (
    <View>
      {items.map((item, index) => {
        const key = getKey(item, index);
        const isDragged = drag?.fromIndex === index;
        return (
          <Animated.View
            key={key}
            onLayout={(event) => heightsByKey.current.set(key, event.nativeEvent.layout.height)}
            style={[
              isDragged && styles.dragged,
              { transform: [{ translateY: isDragged ? translateY : getRowOffset(drag, index) }] },
            ]}
          >
            {renderRow(
              item,
              index,
              <DragHandle
                label={getHandleLabel(index)}
                onPress={() => moveSheet.open(index)}
                onDrag={(distance) => updateDrag(index, distance)}
                onDrop={(distance) => endDrag(index, distance)}
              />,
            )}
          </Animated.View>
        );
      })}
      <ActionSheet
        isVisible={moveSheet.isVisible}
        title={getHandleLabel(sheetIndex)}
        onClose={moveSheet.close}
        actions={[
          {
            label: t('reorder.moveUp'),
            icon: 'arrow-up',
            isDisabled: sheetIndex === 0,
            onPress: () => onMove(sheetIndex, sheetIndex - 1),
          },
          {
            label: t('reorder.moveDown'),
            icon: 'arrow-down',
            isDisabled: sheetIndex >= items.length - 1,
            onPress: () => onMove(sheetIndex, sheetIndex + 1),
          },
        ]}
      />
    </View>
  );
}

/** How far a row steps aside for the dragged one. */
function getRowOffset(drag: Drag | null, index: number): number {
  if (!drag) {
    return 0;
  }
  if (index > drag.fromIndex && index <= drag.toIndex) {
    return -drag.rowHeight;
  }
  return index < drag.fromIndex && index >= drag.toIndex ? drag.rowHeight : 0;
}

interface DragHandleProps {
  label: string;
  onPress: () => void;
  onDrag: (distance: number) => void;
  onDrop: (distance: number) => void;
}

function DragHandle({ label, onPress, onDrag, onDrop }: DragHandleProps) {
  const [isDragging, setIsDragging] = useState(false);
  const pan = usePanGesture({
    activeOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationY }) => onDrag(translationY),
    onDeactivate: ({ translationY, canceled }) => {
      setIsDragging(false);
      onDrop(canceled ? 0 : translationY);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        {/* The handle stays under the finger, so a new button keeps the drop from being a tap. */}
        <IconButton
          key={String(isDragging)}
          icon="drag-vertical"
          label={label}
          color={isDragging ? 'accent' : 'mutedText'}
          size={22}
          onPress={onPress}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1, opacity: 0.92 },
});
