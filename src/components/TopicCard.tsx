import {Card} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

/** A card that explains one thing. Its children are the ways to act on it. */
export function TopicCard({
  icon,
  title,
  text,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <Card>
      <View style={layout.row}>
        <Icon name={icon} />
        <Text bold size="large" role="heading" style={layout.fill}>
          {title}
        </Text>
      </View>
      <Text tone="secondary">{text}</Text>
      {children}
    </Card>
  );
}
