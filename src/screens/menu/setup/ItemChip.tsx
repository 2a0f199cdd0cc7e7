import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ItemName} from '../../../components/items/ItemName';
import {ItemPicture} from '../../../components/items/ItemPicture';
import {Touchable, type TouchableProps} from '../../../components/Touchable';
import {layout} from '../../../theme/layout';
import {RADIUS, TOUCH} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {IconName} from '../../../types/icons';
import type {Item} from '../../../types/records';

interface Props extends Omit<TouchableProps, 'children'> {
  item: Item;
  icon: IconName;
}

/** An item as a button, one line high whatever its name. */
export function ItemChip({item, icon, style, ...props}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable once {...props} style={[layout.row, styles.chip, style]}>
      <ItemPicture name={item.name} image={item.image} width={36} />
      <View style={layout.fill}>
        <ItemName bold name={item.name} size="small" />
      </View>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    minHeight: TOUCH,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
