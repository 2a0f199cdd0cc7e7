import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {IconButton} from '../../../components/IconButton';
import {Segmented} from '../../../components/Segmented';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {useDialogs} from '../../../context/DialogContext';
import {copiesLeft} from '../../../domain/stockEntry';
import {layout} from '../../../theme/layout';
import {GAP, GUTTER} from '../../../theme/metrics';
import {formatCount} from '../../../utils/numbers';
import {AddFromPhotosButton} from './AddFromPhotosButton';
import {isNarrow} from './itemList';

function MoreButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const open = async (): Promise<void> => {
    const choice = await dialogs.choose({
      title: t('register.tabs.Items'),
      choices: [
        {
          value: 'menu',
          icon: 'image-edit-outline',
          label: t('items.list.menuSetup'),
          detail: t('items.list.menuSetupHint'),
        },
        {
          value: 'set',
          icon: 'package-variant-closed',
          label: t('items.editor.newSet'),
          detail: t('items.list.newSetHint'),
        },
      ],
    });
    if (choice === 'menu') {
      navigation.navigate('MenuSetup');
    } else if (choice === 'set') {
      navigation.navigate('ItemEditor', {asSet: true});
    }
  };
  return (
    <IconButton
      once
      icon="dots-vertical"
      label={t('items.list.more')}
      onPress={open}
    />
  );
}

interface Props {
  listsHidden: boolean;
  onSwitch(listsHidden: boolean): void;
}

export function ItemsHeader({listsHidden, onSwitch}: Props): ReactElement {
  const {t} = useTranslation();
  const narrow = isNarrow(useWindowDimensions());
  const {onSale, hidden, copies} = useBooth(
    useShallow(({items, catalog}) => {
      const shown = items.filter(item => !item.hidden);
      return {
        onSale: shown.length,
        hidden: items.length - shown.length,
        copies: copiesLeft(shown, catalog),
      };
    }),
  );
  return (
    <View style={styles.header}>
      <View style={[layout.spread, styles.tools]}>
        <View accessible>
          <Text bold size="small">
            {t('items.list.kinds', {count: onSale})}
          </Text>
          <Text size="small" tone="secondary">
            {t('items.list.inStock', {copies: formatCount(copies)})}
          </Text>
        </View>
        <View style={styles.buttons}>
          <AddFromPhotosButton
            icon={narrow ? undefined : 'image-multiple-outline'}
          />
          <MoreButton />
        </View>
      </View>
      {hidden > 0 && (
        <Segmented
          label={t('items.list.section')}
          options={[
            {value: false, label: t('items.list.onSale', {count: onSale})},
            {value: true, label: t('items.list.hidden', {count: hidden})},
          ]}
          value={listsHidden}
          onChange={onSwitch}
        />
      )}
      {listsHidden && (
        <Text size="small" tone="secondary">
          {t('items.list.hiddenHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: GAP, paddingTop: GUTTER, paddingBottom: 10},
  tools: {columnGap: 0},
  buttons: {flexDirection: 'row', marginLeft: 'auto'},
});
