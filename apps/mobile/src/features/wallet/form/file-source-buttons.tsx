import { normalizeBarcodeScan, type Barcode, type CardContent } from '@guide/core/cards';
import FileDown from 'lucide-react-native/icons/file-down';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../../hooks/use-runtime';
import { Banner, BottomSheet, Button, ListRow, SPACING, useAsyncAction } from '../../../ui';
import { getFormatName } from '../barcode/format-names';
import { useWalletService } from '../context';
import { getWalletErrorMessage } from '../error-message';

/** An image yields only a barcode, and a pass a whole card. */
export type ScannedCard = Barcode & Partial<CardContent>;

/** Reads a card from a screenshot or from a `.pkpass` file. */
export function FileSourceButtons({ onScan }: { onScan: (card: ScannedCard) => void }) {
  const { t } = useTranslation('wallet');
  const { imageScanner } = useRuntime().platform;
  const wallet = useWalletService();
  const [barcodes, setBarcodes] = useState<Barcode[] | null>(null);

  function selectBarcode(barcode: Barcode): void {
    setBarcodes(null);
    onScan(barcode);
  }

  const imageAction = useAsyncAction(async () => {
    const scans = await imageScanner.scanPickedImage();
    const results = scans?.map(normalizeBarcodeScan);
    if (results?.[0] && results.length === 1) selectBarcode(results[0]);
    else setBarcodes(results ?? null);
  });
  const passAction = useAsyncAction(
    async () => {
      setBarcodes(null);
      const card = await wallet.pickPass();
      if (card) onScan(card);
    },
    (error) => getWalletErrorMessage(t, error),
  );

  return (
    <>
      {barcodes?.length === 0 && (
        <Banner
          tone="danger"
          message={t(imageScanner.isQrOnly ? 'scan.noQrCode' : 'scan.noBarcode')}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={Images}
          label={t('scan.fromImage')}
          isLoading={imageAction.isRunning}
          onPress={imageAction.run}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={FileDown}
          label={t('scan.fromPass')}
          isLoading={passAction.isRunning}
          onPress={passAction.run}
          style={styles.button}
        />
      </View>
      <BottomSheet
        isOpen={Boolean(barcodes?.length)}
        title={t('scan.chooseBarcode')}
        onClose={() => setBarcodes(null)}
      >
        {barcodes?.map((barcode, index) => (
          <ListRow
            key={index}
            title={barcode.barcodeValue || t('scan.binaryCode')}
            subtitle={barcode.barcodeValue && getFormatName(t, barcode.barcodeFormat)}
            onPress={() => selectBarcode(barcode)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
