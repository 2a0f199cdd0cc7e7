import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../theme/layout';
import {TOUCH} from '../../theme/metrics';
import {shortName} from '../../utils/names';
import {Text} from '../Text';
import {ItemPicture} from './ItemPicture';

interface Props {
  name: string;
  image: string | null;
  detail?: string;
  pictureSize?: number;
}

/** An item on an order or in a list. Its children, such as a stepper, stand at the right. */
export function ItemLine({
  name,
  image,
  detail,
  pictureSize = TOUCH,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <View style={layout.row}>
      <ItemPicture name={name} image={image} width={pictureSize} />
      <View style={layout.fill}>
        <Text bold>{shortName(name)}</Text>
        {detail !== undefined && (
          <Text size="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
