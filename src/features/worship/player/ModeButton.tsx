import {playSelectionHaptic} from '@/components/haptics';
import {Icon, type IconName} from '@/components/Icon';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {MIN_TOUCH_TARGET, RADIUS} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

interface ModeButtonProps {
  label: string;
  icon: IconName;
  /** The mode's value in a word. Without it the button is drawn as off. */
  caption?: string;
  onPress(): void;
}

export function ModeButton({label, icon, caption, onPress}: ModeButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.button, !!caption && styles.activeButton]}>
      <Icon
        name={icon}
        size={caption ? 20 : 24}
        color={caption ? 'primary' : 'textSecondary'}
      />
      {!!caption && (
        <ThemedText variant="footnote" color="primary" allowFontScaling={false}>
          {caption}
        </ThemedText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: 54,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  activeButton: {backgroundColor: colors.primaryTint},
}));
