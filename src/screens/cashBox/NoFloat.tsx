import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FloatEditor} from './FloatEditor';

export function NoFloat(): ReactElement {
  const {t} = useTranslation();
  const [entering, setEntering] = useState(false);
  return (
    <EmptyState
      icon="cash-multiple"
      title={t('cashBox.noFloat')}
      hint={t('cashBox.noFloatHint')}>
      <Button
        once
        large
        title={t('cashBox.enterFloat')}
        onPress={() => setEntering(true)}
      />
      {entering && <FloatEditor onClose={() => setEntering(false)} />}
    </EmptyState>
  );
}
