import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { Column, Row } from '../../ui/flex';
import { GradientBackground } from '../../ui/gradient-background';
import { Icon } from '../../ui/icon';
import { MachineIllustration } from '../../ui/machine-illustration';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const MIN_TALL_WINDOW_HEIGHT = 720;
const RIPPLE_SIZE = 480;
const RIPPLE_RADII = [90, 135, 180, 225];
const WAVE_HEIGHT = 28;

export function SignInHero(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.hero, { paddingTop: insets.top + (isTall ? SPACING.xl : SPACING.lg) }]}>
      <GradientBackground tone="accent" />
      <Column aria-hidden align="center" justify="center" style={[styles.artwork, { top: insets.top }]}>
        <View style={styles.ripples}>
          <Svg width={RIPPLE_SIZE} height={RIPPLE_SIZE}>
            {RIPPLE_RADII.map((radius, index) => (
              <Circle
                key={radius}
                cx={RIPPLE_SIZE / 2}
                cy={RIPPLE_SIZE / 2}
                r={radius}
                fill="none"
                stroke={colors.gradientHighlight}
                strokeOpacity={0.24 - index * 0.055}
              />
            ))}
          </Svg>
        </View>
        {isTall && <MachineIllustration kind="hood" size={160} />}
      </Column>
      <Row gap="sm">
        <Icon icon={Droplets} color="onGradient" size={22} />
        <Text weight="semibold" color="onGradient">
          Dishwasher Remote
        </Text>
      </Row>
      <Text
        role="heading"
        variant={isTall ? 'largeTitle' : 'title'}
        color="onGradient"
        style={{ marginTop: isTall ? 160 : SPACING.lg }}
      >
        {'Every rack clean.\nEvery cycle on record.'}
      </Text>
      <View aria-hidden style={styles.wave}>
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 390 28" preserveAspectRatio="none">
          <Path d="M0 16C60 -2 110 24 175 23S310 -8 390 12V28H0Z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SPACING.xl, paddingBottom: WAVE_HEIGHT + 20, overflow: 'hidden' },
  artwork: { position: 'absolute', right: 20, width: 160, height: 250 },
  ripples: { position: 'absolute' },
  wave: { position: 'absolute', left: 0, right: 0, bottom: -1 },
});
