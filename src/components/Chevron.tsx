import type {ReactElement} from 'react';
import {Icon} from './Icon';

/** Ends a row that leads somewhere. */
export function Chevron({size}: {size?: number}): ReactElement {
  return <Icon name="chevron-right" size={size} tone="secondary" />;
}
