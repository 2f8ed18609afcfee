import {useState, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Sheet} from '@/components/Sheet';
import {Touchable} from '@/components/Touchable';
import {RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {DEFAULT_CONTROLS, devControls} from '../services/devControls';
import {useSessionForTestApi} from '../services/signInTestLogin';
import {ClockSection} from './ClockSection';
import {ControlSections} from './ControlSections';
import {TestLoginSection} from './TestLoginSection';

/** A tab on the screen's edge that opens the developer controls. `children` go first in the sheet. */
export function DevMenu({children}: PropsWithChildren) {
  const {colors} = useTheme();
  const isHidden = useStore(devControls, controls => controls.isMenuHidden);
  const [isOpen, setIsOpen] = useState(false);
  const [shouldCrash, setShouldCrash] = useState(false);
  useSessionForTestApi();

  if (shouldCrash) {
    throw new Error('Render failed because shouldCrash is true');
  }
  if (isHidden) {
    return null;
  }
  if (!isOpen) {
    return (
      <Touchable
        label="Developer menu"
        hitSlop={{left: SPACING.md}}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, {backgroundColor: colors.scrim}]}>
        <Icon name="construct" size={12} color="onHeader" />
      </Touchable>
    );
  }
  return (
    <Sheet
      title="Developer menu"
      subtitle="A release build has none of this."
      onClose={() => setIsOpen(false)}>
      {children}
      <TestLoginSection onSignedIn={() => setIsOpen(false)} />
      <ClockSection />
      <ControlSections />
      <Button
        label="Crash the screen"
        variant="secondary"
        onPress={() => setShouldCrash(true)}
      />
      <Button
        label="Reset controls"
        variant="secondary"
        onPress={() => devControls.setState(DEFAULT_CONTROLS)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screen padding, so that it covers no content.
  tab: {
    position: 'absolute',
    top: '60%',
    right: 0,
    width: SPACING.lg,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.tile,
    borderBottomLeftRadius: RADIUS.tile,
  },
});
