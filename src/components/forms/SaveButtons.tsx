import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../theme/layout';
import {GAP} from '../../theme/metrics';
import {Button} from '../Button';

interface Props {
  onSave(): void;
  /** Given for a new record only. */
  onSaveAndAdd?(): void;
  disabled?: boolean;
}

export function SaveButtons({
  onSave,
  onSaveAndAdd,
  disabled,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.buttons}>
      {onSaveAndAdd && (
        <Button
          once
          kind="soft"
          title={t('common.saveAndAdd')}
          disabled={disabled}
          onPress={onSaveAndAdd}
          style={layout.shrink}
        />
      )}
      <Button
        once
        large
        title={t('common.save')}
        disabled={disabled}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: GAP},
  save: {flex: 1, minWidth: 96},
});
