import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../text';
import { SPACING } from '../theme';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Insets and spaces content that is not a list: fields, text, banners and buttons. */
export function Section({ title, children, style }: SectionProps) {
  return (
    <>
      {title ? <SectionHeading title={title} /> : null}
      <View style={[styles.section, style]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
  section: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
