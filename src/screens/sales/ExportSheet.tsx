import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Chevron} from '../../components/Chevron';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../context/useAction';
import {writeExport} from '../../services/export/writeExport';
import {EXPORT_FORMATS, type ExportFormat} from '../../services/Exporter';
import type {OutgoingFile} from '../../services/files';
import {layout} from '../../theme/layout';
import {usePalette} from '../../theme/themedStyles';
import type {IconName} from '../../types/icons';

const ICONS: Record<ExportFormat, IconName> = {
  xlsx: 'file-excel-outline',
  csv: 'file-delimited-outline',
};

/** The system draws the spinner, so it keeps turning while the workbook library holds the JS thread. */
function Working({fraction}: {fraction: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <ProgressBar label={t('exporting.working')} fraction={fraction} />
      <View style={layout.row}>
        <ActivityIndicator aria-hidden color={usePalette().primary} />
        <Text size="small" tone="secondary" style={layout.fill}>
          {t('exporting.keepOpen')}
        </Text>
      </View>
    </>
  );
}

export function ExportSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {store, sharing} = useServices();
  const eventId = useBooth(booth => booth.event.id);
  const [progress, setProgress] = useState<number | null>(null);
  const idle = progress === null;

  async function makeFile(format: ExportFormat): Promise<OutgoingFile> {
    const {createExporter} =
      await import('../../services/export/createExporter');
    const services = {store, sharing, exporter: createExporter(t)};
    return writeExport(services, eventId, format, setProgress);
  }
  const exportAs = useAction(async (format: ExportFormat) => {
    setProgress(0);
    const file = await makeFile(format).finally(onClose);
    await file.share();
  });

  return (
    <Sheet
      title={t('exporting.title')}
      closeButton={idle}
      onClose={() => idle && onClose()}>
      {idle ? (
        EXPORT_FORMATS.map(format => (
          <ListRow
            once
            key={format}
            icon={ICONS[format]}
            label={t(`exporting.formats.${format}.name`)}
            detail={t(`exporting.formats.${format}.holds`)}
            onPress={() => exportAs(format)}>
            <Chevron />
          </ListRow>
        ))
      ) : (
        <Working fraction={progress} />
      )}
    </Sheet>
  );
}
