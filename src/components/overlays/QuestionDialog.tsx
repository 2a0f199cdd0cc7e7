import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext';
import {layout} from '../../theme/layout';
import {Button} from '../Button';
import {ListRow} from '../ListRow';
import {Text} from '../Text';
import {Sheet} from './Sheet';

/** One choice is a confirmation with two buttons. Several are a menu. */
export function QuestionDialog(): ReactElement | null {
  const {t} = useTranslation();
  const {question} = useStore(useDialogs().state);
  if (!question) {
    return null;
  }
  const {
    title,
    message,
    choices,
    cancelLabel = t('common.cancel'),
    answer,
  } = question;
  const only = choices.length === 1 && !question.menu ? choices[0] : undefined;
  const buttons = only && (
    <View style={layout.row}>
      <Button
        large
        kind="soft"
        title={cancelLabel}
        onPress={() => answer(null)}
        style={styles.button}
      />
      <Button
        once
        large
        kind={only.destructive ? 'danger' : 'solid'}
        title={only.label}
        onPress={() => answer(only.value)}
        style={styles.button}
      />
    </View>
  );
  return (
    <Sheet
      title={title}
      onClose={() => answer(null)}
      closeButton={!only}
      footer={buttons}>
      {message !== undefined && <Text tone="secondary">{message}</Text>}
      {!only && (
        <View>
          {choices.map(({value, ...row}) => (
            <ListRow
              key={value}
              once={row.destructive}
              {...row}
              onPress={() => answer(value)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({button: {flex: 1, paddingHorizontal: 6}});
