import {ListItem} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress(): void;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

/** A row of a menu or a settings card. Its children stand at the right. */
export function ListRow({
  label,
  onPress,
  detail,
  icon,
  destructive = false,
  children,
  ...props
}: PropsWithChildren<ListRowProps>): ReactElement {
  return (
    <Touchable {...props} onPress={() => onPress()}>
      <ListItem>
        {icon && <Icon name={icon} tone={destructive ? 'danger' : 'primary'} />}
        <ListItem.Content>
          <Text bold tone={destructive ? 'danger' : 'text'}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text size="small" tone="secondary">
              {detail}
            </Text>
          )}
        </ListItem.Content>
        {children}
      </ListItem>
    </Touchable>
  );
}
