import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../../theme/layout';
import {TOUCH} from '../../theme/metrics';
import {Text} from '../Text';
import {ItemName} from './ItemName';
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
        <ItemName bold name={name} />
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
