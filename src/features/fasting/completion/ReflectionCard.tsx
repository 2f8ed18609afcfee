import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ThemedText} from '@/components/ThemedText';

import {LabeledCard} from '../LabeledCard';
import {ReflectionGate} from '../ReflectionGateContext';
import type {Fast} from '../types';
import {ReflectionSheet} from './ReflectionSheet';

export function ReflectionCard({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <Button
      label={t(fast.reflection ? 'reflection.edit' : 'reflection.write')}
      variant="tinted"
      icon="create-outline"
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <LabeledCard label={t('reflection.title')} tone="amber">
      {fast.reflection ? (
        <ReflectionGate>
          <ThemedText variant="prose">{fast.reflection}</ThemedText>
          {editButton}
        </ReflectionGate>
      ) : (
        <>
          <ThemedText variant="quote">{t('reflection.question')}</ThemedText>
          {editButton}
        </>
      )}
      {/* Outside the gate, so that typed text survives when the journal locks in the background. */}
      {isEditing && (
        <ReflectionSheet fast={fast} onClose={() => setIsEditing(false)} />
      )}
    </LabeledCard>
  );
}
