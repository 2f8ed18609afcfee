import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useTheme} from '@/styles/useTheme';

interface CodeTilesProps {
  code: string;
  isOnHeader?: boolean;
  /** The height of a tile. The tiles share the available width. */
  size?: number;
}

/** A group code with one tile per character. Screen readers spell it out. */
export function CodeTiles({code, isOnHeader, size = 56}: CodeTilesProps) {
  const {t} = useTranslation('groups');
  const {colors} = useTheme();
  const characters = [...code];
  const tileStyle = {
    flex: 1,
    maxWidth: size,
    height: size,
    borderRadius: size / 4,
    justifyContent: 'center',
    backgroundColor: isOnHeader ? colors.headerControl : colors.primaryTint,
  } as const;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('invite.codeLabel', {characters: characters.join(' ')})}
      justify="center"
      style={{gap: size / 9}}>
      {characters.map((character, index) => (
        <View key={index} style={tileStyle}>
          <ThemedText
            variant="title"
            color={isOnHeader ? 'onHeader' : 'primary'}
            isCentered
            allowFontScaling={false}
            style={{fontSize: size * 0.55, lineHeight: size * 0.75}}>
            {character}
          </ThemedText>
        </View>
      ))}
    </Row>
  );
}
