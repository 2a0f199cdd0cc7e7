import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {useBooth} from '../../context/BoothContext';
import {stackHotspots, unplacedItems, type Size} from '../../domain/hotspots';
import {layout} from '../../theme/layout';
import {GAP, GUTTER} from '../../theme/metrics';
import type {StoredImage} from '../../types/records';
import {menuLayout} from './menuLayout';
import {MenuPicture} from './MenuPicture';
import {OfferSpot} from './OfferSpot';
import {OfferStrip} from './OfferStrip';

type Props = OfferHandlers & Size;

function NoMenu({cause}: {cause: 'unset' | 'missing'}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.noMenu}>
      <EmptyState
        icon={cause === 'unset' ? 'image-outline' : 'image-broken-variant'}
        title={t(`menu.${cause}.title`)}
        hint={t(`menu.${cause}.hint`)}>
        <Button
          large
          title={t('menu.setUp')}
          onPress={() => navigation.navigate('MenuSetup')}
        />
      </EmptyState>
    </ScrollView>
  );
}

function Menu({
  image,
  width,
  height,
  onMissing,
  ...handlers
}: Props & {image: StoredImage; onMissing(name: string): void}): ReactElement {
  const {fontScale} = useWindowDimensions();
  const stack = useBooth(
    useShallow(({hotspots, catalog}) => stackHotspots(hotspots, catalog)),
  );
  const unplacedIds = useBooth(
    useShallow(({items, hotspots}) =>
      unplacedItems(items, hotspots).map(item => item.id),
    ),
  );
  const hasStrip = unplacedIds.length > 0;
  const {picture, strip} = useMemo(
    () => menuLayout(image, {width, height}, hasStrip, fontScale),
    [fontScale, hasStrip, height, image, width],
  );
  return (
    <View style={[layout.fill, strip?.edge === 'side' && styles.sideBySide]}>
      <View style={[layout.center, styles.stage]}>
        <View style={picture}>
          <MenuPicture {...picture} name={image.name} onMissing={onMissing} />
          {stack.map(hotspot => (
            <OfferSpot
              key={hotspot.id}
              {...handlers}
              hotspot={hotspot}
              picture={picture}
            />
          ))}
        </View>
      </View>
      {strip && <OfferStrip {...handlers} {...strip} itemIds={unplacedIds} />}
    </View>
  );
}

/** The booth's own menu as the register, in an area of the given size. */
export function MenuRegister(props: Props): ReactElement {
  const image = useBooth(({event}) => event.menuImage);
  const [missing, setMissing] = useState<string | null>(null);
  return image && image.name !== missing ? (
    <Menu {...props} image={image} onMissing={setMissing} />
  ) : (
    <NoMenu cause={image ? 'missing' : 'unset'} />
  );
}

const styles = StyleSheet.create({
  noMenu: {flexGrow: 1},
  sideBySide: {flexDirection: 'row', paddingLeft: GUTTER},
  stage: {flex: 1, paddingBottom: GAP},
});
