import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {IconName} from '../types/icons';
import {REGISTER_MODES, type RegisterMode} from '../types/settings';
import {Segmented, type ChoiceProps} from './Segmented';

const ICONS: Record<RegisterMode, IconName> = {
  menu: 'image-outline',
  grid: 'view-grid-outline',
  list: 'format-list-bulleted',
};

const ROOM_FOR_BOTH = 375;

interface Props extends Pick<ChoiceProps<RegisterMode>, 'value' | 'onChange'> {
  iconsOnly?: boolean;
}

export function ModeSwitch({iconsOnly = false, ...props}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const withLabels = width / fontScale < ROOM_FOR_BOTH ? 'label' : 'both';
  const {t} = useTranslation();
  const options = REGISTER_MODES.map(value => ({
    value,
    label: t(`register.modes.${value}`),
    icon: ICONS[value],
  }));
  return (
    <Segmented
      {...props}
      label={t('register.mode')}
      options={options}
      show={iconsOnly ? 'icon' : withLabels}
    />
  );
}
