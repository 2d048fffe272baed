import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Footnote } from '../components/Footnote';
import { spacing } from '../theme/tokens';
import { RevealButton } from './RevealButton';

type Props = { text: string; subject: string; onReveal: () => void; style?: StyleProp<ViewStyle> };

/** Says what a list leaves out. Render it whether or not an item is omitted, since that would be a spoiler too. */
export function OmissionNote({ text, subject, onReveal, style }: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Footnote icon="eye-off-outline" text={text} />
      </View>
      <RevealButton subject={subject} onPress={onReveal} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
