import {zodResolver} from '@hookform/resolvers/zod';
import {router} from 'expo-router';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '@/components/Button';
import {playSuccessHaptic} from '@/components/haptics';
import {Sheet} from '@/components/Sheet';
import {TextField} from '@/components/TextField';
import {FONTS} from '@/styles/typography';
import {joinGroupRequestSchema} from '@contracts/groups';

import {useGroupRequest} from '../data/useGroupActions';
import {getGroupHref} from '../navigation';
import {extractLinkCode} from './codeInput';
import {JoinErrorBanner} from './JoinErrorBanner';

export function JoinSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation('groups');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(joinGroupRequestSchema),
    defaultValues: {code: ''},
  });
  const request = useGroupRequest(group => {
    onClose();
    if (group) {
      playSuccessHaptic();
      router.push(getGroupHref(group.id));
    }
  });
  const submit = handleSubmit(({code}) =>
    request.send({type: 'joinGroupByCode', request: {code}}),
  );

  return (
    <Sheet
      title={t('join.title')}
      subtitle={t('join.subtitle')}
      onClose={onClose}>
      <Controller
        control={control}
        name="code"
        render={({field, fieldState}) => (
          <TextField
            ref={field.ref}
            label={t('join.code')}
            hint={t('join.hint')}
            error={fieldState.invalid ? t('join.codeInvalid') : undefined}
            value={field.value}
            onChangeText={text => {
              if (request.error) request.reset();
              field.onChange(extractLinkCode(text));
            }}
            onSubmitEditing={() => submit()}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          />
        )}
      />
      <JoinErrorBanner error={request.error} />
      <Button
        label={t(request.isPending ? 'join.busy' : 'join.submit')}
        isBusy={request.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.extrabold,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
