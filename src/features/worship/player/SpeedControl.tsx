import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ChipGroup} from '@/components/Chip';
import {Sheet} from '@/components/Sheet';
import {useSetting} from '@/services/storage';

import {PRAYER_SPEED_SETTING, PRAYER_SPEEDS} from '../playback/PlayerProvider';

export function SpeedControl() {
  const {t} = useTranslation('worship');
  const [speed, setSpeed] = useSetting(PRAYER_SPEED_SETTING);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('speed.value', {speed})}
        accessibleLabel={t('speed.label', {speed})}
        icon="speedometer-outline"
        variant="onHeaderSecondary"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('speed.title')}
          subtitle={t('speed.subtitle')}
          onClose={() => setIsSheetOpen(false)}>
          <ChipGroup
            label={t('speed.title')}
            options={PRAYER_SPEEDS.map(value => ({
              value,
              label: t('speed.value', {speed: value}),
            }))}
            value={speed}
            onChange={setSpeed}
          />
        </Sheet>
      )}
    </>
  );
}
