import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Team } from '@domain/types';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { useMediaSource } from './useMediaSource';

type Props = {
  /** A team or league; null draws the dashed tile of an undecided team. */
  owner: Pick<Team, 'code' | 'logoUrl' | 'logoBackground'> | null;
  size: number;
  /** Marks a null owner as hidden by spoiler protection. */
  isHidden?: boolean;
};

const MIN_SIZE_FOR_FULL_CODE = 28;

export function LogoTile({ owner, size, isHidden = false }: Props): ReactElement {
  const styles = useStyles();
  const { uri, handleError } = useMediaSource(owner?.logoUrl ?? null);
  const shape = { width: size, height: size, borderRadius: size * 0.28 };

  if (owner === null) {
    return (
      <View aria-hidden style={[styles.tile, styles.dashed, shape]}>
        <Icon name={isHidden ? 'eye-off-outline' : 'help'} size={size * 0.48} color="textMuted" />
      </View>
    );
  }
  return (
    <View
      aria-hidden
      style={[styles.tile, uri !== null && owner.logoBackground === 'light' && styles.light, shape]}
    >
      {uri === null ? (
        <Monogram code={owner.code} size={size} />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="contain"
          accessibilityLabel=""
          onError={handleError}
          style={styles.logo}
        />
      )}
    </View>
  );
}

function Monogram({ code, size }: { code: string; size: number }): ReactElement {
  const text = size < MIN_SIZE_FOR_FULL_CODE ? code.slice(0, 3) : code;
  const fontSize = size * Math.min(0.44, 1.55 / text.length);
  return (
    <Text
      variant="title"
      color="onTileDark"
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {text}
    </Text>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tileDark,
  },
  light: { backgroundColor: colors.tileLight },
  dashed: { borderStyle: 'dashed', borderColor: colors.textMuted, backgroundColor: colors.transparent },
  logo: { width: '74%', height: '74%' },
}));
