import type { PairingLabel } from '@dishwasher/domain/pairing/pairing-schemas';
import { parsePairingUrl } from '@dishwasher/domain/pairing/pairing-url';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/flex';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useGoBack } from '../../ui/use-go-back';
import { ScannerFrame } from './scanner-frame';

interface LabelScannerProps {
  isCameraAllowed: boolean;
  onScan: (label: PairingLabel) => void;
  onTypeCode: () => void;
}

export function LabelScanner({ isCameraAllowed, onScan, onTypeCode }: LabelScannerProps): ReactElement {
  const { scanner, haptics } = useDevice();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeForeign, setIsCodeForeign] = useState(false);
  const lastTextRef = useRef<string | null>(null);
  // Keeps the text legible over a bright camera image.
  const scrim = { backgroundColor: `${colors.background}D9` };

  function handleScan(text: string): void {
    // The camera reports the same code in every frame.
    if (text === lastTextRef.current) return;
    lastTextRef.current = text;
    const label = parsePairingUrl(text);
    haptics.playFeedback(label ? 'success' : 'warning');
    setIsCodeForeign(label === null);
    if (label) onScan(label);
  }

  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      {isFocused && <StatusBar style="light" />}
      <View style={StyleSheet.absoluteFill}>
        {isCameraAllowed && isFocused && <scanner.ScannerView isTorchOn={isTorchOn} onScan={handleScan} />}
      </View>
      <Row justify="space-between" style={[styles.header, scrim, { paddingTop: insets.top + SPACING.xs }]}>
        <IconButton icon={X} label="Close" tone="neutral" onPress={goBack} />
        <Text role="heading" variant="headline">
          Add machine
        </Text>
        <IconButton
          icon={Flashlight}
          label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
          tone={isTorchOn ? 'warning' : 'neutral'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
      <Column flex={1} align="center" justify="center" style={styles.viewfinder}>
        <ScannerFrame />
      </Column>
      <Column gap="xl" style={[styles.footer, scrim, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
        {isCodeForeign ? (
          <Notice
            tone="warning"
            title="That isn’t a dishwasher’s code"
            message="Look for the label on the machine’s connectivity module."
            isAlert
          />
        ) : (
          <Column gap="xs">
            <Text variant="title" align="center">
              Point at the QR code
            </Text>
            <Text color="textMuted" align="center">
              It’s on the machine’s connectivity module.
            </Text>
          </Column>
        )}
        <Button label="Type the code instead" variant="secondary" icon={Keyboard} onPress={onTypeCode} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  viewfinder: { pointerEvents: 'none' },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
