import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../types/icons';
import {REGISTER_MODES, type RegisterMode} from '../types/settings';
import {Segmented, type ChoiceProps} from './Segmented';

const ICONS: Record<RegisterMode, IconName> = {
  menu: 'image-outline',
  grid: 'view-grid-outline',
  list: 'format-list-bulleted',
};

export function ModeSwitch(
  props: Pick<ChoiceProps<RegisterMode>, 'value' | 'onChange'>,
): ReactElement {
  const {t} = useTranslation();
  const options = REGISTER_MODES.map(value => ({
    value,
    label: t(`register.modes.${value}`),
    icon: ICONS[value],
  }));
  return <Segmented {...props} label={t('register.mode')} options={options} />;
}
