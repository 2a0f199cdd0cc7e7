import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {StockSheet} from '../../components/stock/StockSheet';
import {useSafeWindow} from '../../components/useSafeWindow';
import {useBooth, useBoothStore} from '../../context/BoothContext';
import {useServices} from '../../context/ServicesContext';
import {useAnimationOn} from '../../context/useAnimationOn';
import {found} from '../../domain/errors';
import {layout} from '../../theme/layout';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {CartArea} from './CartArea';
import {CART_BAR_HEIGHT} from './CartBar';
import {Counter} from './Counter';
import {FlyToCart, type Launcher} from './FlyToCart';
import {registerLayout} from './registerLayout';
import {useCartChangeNotice} from './useCartChangeNotice';
import {useRingUp} from './useRingUp';

function NothingToSell(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cash-register"
      title={t('register.noItems')}
      hint={t('register.noItemsHint')}>
      <Button
        large
        icon="plus"
        title={t('register.addItem')}
        onPress={() => navigation.navigate('ItemEditor', {})}
      />
    </EmptyState>
  );
}

function useStayAwake(): void {
  const {system} = useServices();
  useFocusEffect(
    useCallback(() => {
      system.setKeepAwake(true);
      return () => system.setKeepAwake(false);
    }, [system]),
  );
}

export function RegisterScreen(): ReactElement {
  const [adjustingId, setAdjustingId] = useState<string | null>(null);
  const {panelWidth, shelfWidth, shelfHeight, short, cartIcon} =
    registerLayout(useSafeWindow());
  const {top, left} = useSafeAreaInsets();
  const booth = useBoothStore();
  const hasItems = useBooth(({items}) => items.some(item => !item.hidden));
  const animationOn = useAnimationOn();
  const launcher = useRef<Launcher>(null);
  const ringUp = useRingUp();
  useCartChangeNotice();
  useStayAwake();

  const onPick = useCallback<OfferHandlers['onPick']>(
    (itemId, event) => {
      const from = {
        x: event.nativeEvent.pageX - left,
        y: event.nativeEvent.pageY - top - HEADER_HEIGHT,
      };
      ringUp(itemId, 1, () => {
        const {name, image} = found(booth.getState().catalog.get(itemId));
        // A press from TalkBack or a keyboard has no place to fly from.
        if (Number.isFinite(from.x)) {
          launcher.current?.launch({name, image, from});
        }
      });
    },
    [booth, left, ringUp, top],
  );

  if (!hasItems) {
    return <NothingToSell />;
  }

  return (
    <View style={styles.register}>
      <View style={[layout.fill, panelWidth === 0 && styles.aboveBar]}>
        <Counter
          width={shelfWidth}
          height={shelfHeight}
          short={short}
          onPick={onPick}
          onAdjust={setAdjustingId}
        />
      </View>
      <CartArea panelWidth={panelWidth} />
      {animationOn && <FlyToCart ref={launcher} to={cartIcon} />}
      {adjustingId !== null && (
        <StockSheet itemId={adjustingId} onClose={() => setAdjustingId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  register: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  aboveBar: {marginBottom: CART_BAR_HEIGHT},
});
