import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {useBooth} from '../../../context/BoothContext';
import {found} from '../../../domain/errors';
import {draggedRect, type Point} from '../../../domain/hotspots';
import {layout} from '../../../theme/layout';
import {GAP, GUTTER, RADIUS} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {Hotspot, Rect} from '../../../types/records';
import {describeRect} from './describeRect';
import {ItemChip} from './ItemChip';

const STEP = 0.02;
const NUDGES = {
  move: [
    {word: 'left', icon: 'arrow-left', x: -STEP, y: 0},
    {word: 'right', icon: 'arrow-right', x: STEP, y: 0},
    {word: 'up', icon: 'arrow-up', x: 0, y: -STEP},
    {word: 'down', icon: 'arrow-down', x: 0, y: STEP},
  ],
  resize: [
    {word: 'narrower', icon: 'arrow-collapse-horizontal', x: -STEP, y: 0},
    {word: 'wider', icon: 'arrow-expand-horizontal', x: STEP, y: 0},
    {word: 'shorter', icon: 'arrow-collapse-vertical', x: 0, y: -STEP},
    {word: 'taller', icon: 'arrow-expand-vertical', x: 0, y: STEP},
  ],
} as const;

interface Props {
  hotspot: Hotspot;
  onAdjust(rect: Rect): void;
  onReassign(): void;
  onDelete(): void;
  onDone(): void;
}

/** What can be done with the selected rectangle, moving and resizing without a drag included. */
export function SpotTools({
  hotspot,
  onAdjust,
  onReassign,
  onDelete,
  onDone,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const item = useBooth(({catalog}) => found(catalog.get(hotspot.itemId)));
  const [tool, setTool] = useState<keyof typeof NUDGES>('move');

  const nudge = (by: Point): void => {
    const rect = draggedRect(
      hotspot,
      tool === 'move' ? 'body' : 'bottomRight',
      by,
    );
    onAdjust(rect);
    AccessibilityInfo.announceForAccessibility(describeRect(t, rect));
  };

  return (
    <View style={styles.tools}>
      <View style={styles.row}>
        <ItemChip
          item={item}
          icon="menu-down"
          aria-label={t('menu.reassign', {name: item.name})}
          onPress={onReassign}
          style={layout.fill}
        />
        <IconButton
          once
          icon="trash-can-outline"
          tone="danger"
          label={t('menu.deleteRectangle')}
          onPress={onDelete}
        />
        <IconButton
          once
          icon="check"
          label={t('common.done')}
          onPress={onDone}
        />
      </View>
      <View style={styles.row}>
        <Button
          kind="plain"
          icon="swap-horizontal"
          title={t(`menu.tool.${tool}`)}
          aria-label={t(`menu.switchTool.${tool}`)}
          onPress={() => setTool(tool === 'move' ? 'resize' : 'move')}
          style={styles.tool}
        />
        {NUDGES[tool].map(({word, icon, ...by}) => (
          <IconButton
            key={word}
            icon={icon}
            label={t(`menu.nudge.${word}`)}
            onPress={() => nudge(by)}
            style={styles.nudge}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tools: {gap: GAP, paddingHorizontal: GUTTER},
  row: {flexDirection: 'row', alignItems: 'center', gap: 3},
  tool: {flex: 1, paddingHorizontal: 0},
  nudge: {borderRadius: RADIUS, backgroundColor: colors.primarySoft},
}));
