import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import credits from '../../assets/licences.json';
import {Chevron} from '../../components/Chevron';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/Text';

type Credit = (typeof credits.libraries)[number];

export default function Licences(): ReactElement {
  const {t} = useTranslation();
  const [shown, setShown] = useState<Credit | null>(null);
  return (
    <>
      {(['fonts', 'libraries'] as const).map(kind => (
        <Card key={kind}>
          <Text bold size="large" role="heading">
            {t(`settings.${kind}`)}
          </Text>
          <View>
            {credits[kind].map(credit => (
              <ListRow
                key={credit.name}
                label={credit.name}
                detail={credit.licence}
                onPress={() => setShown(credit)}>
                <Chevron />
              </ListRow>
            ))}
          </View>
        </Card>
      ))}
      {shown && (
        <Sheet title={shown.name} onClose={() => setShown(null)}>
          <View tabIndex={0}>
            <Text size="small">{shown.text}</Text>
          </View>
        </Sheet>
      )}
    </>
  );
}
