import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldError} from '@/components/FieldError';
import {Column} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useFieldInput} from '@/components/useFieldInput';
import {replaceLineBreaks} from '@/lib/text/replaceLineBreaks';
import {
  CONTENT_COLUMN,
  MIN_TOUCH_TARGET,
  SCREEN_PADDING,
  SPACING,
} from '@/styles/tokens';
import {TEXT_VARIANTS} from '@/styles/typography';
import {createThemedStyles} from '@/styles/useTheme';
import {countCodePoints} from '@contracts/text';

import {MAX_BODY_LENGTH, MAX_TITLE_LENGTH} from '../data/entry';
import {TEXT_REQUIRED, type EditorControl} from './editorForm';
import {useVisibleCaret} from './useVisibleCaret';

const COUNTER_THRESHOLD = 0.9;
/** Three lines at the default font scale. A taller title scrolls, which leaves room for the body. */
const MAX_TITLE_HEIGHT = 104;

/** Shows a counter near `maxLength`, and an error beyond it. The inputs never cut text. */
function LengthNotice({text, maxLength}: {text: string; maxLength: number}) {
  const {t} = useTranslation();
  const length = countCodePoints(text.trim().normalize('NFC'));
  if (length > maxLength) {
    return (
      <FieldError
        message={t('field.tooLong', {count: length - maxLength, maxLength})}
      />
    );
  }
  return (
    length >= maxLength * COUNTER_THRESHOLD && (
      <ThemedText
        variant="caption"
        color="textTertiary"
        isTabular
        maxFontSizeMultiplier={1.2}
        style={{textAlign: 'right'}}>
        {t('field.counter', {length, maxLength})}
      </ThemedText>
    )
  );
}

interface WritingFieldsProps {
  control: EditorControl;
  isAutoFocused: boolean;
}

/** The body fills the space above the keyboard and scrolls itself. */
export function WritingFields({control, isAutoFocused}: WritingFieldsProps) {
  const {t} = useTranslation('journal');
  const styles = useStyles();
  const {Input, sharedProps} = useFieldInput();
  const type = useWatch({control, name: 'type'});
  const {field: title} = useController({
    control,
    name: 'title',
    rules: {deps: 'body'},
  });
  const {field: body, fieldState: bodyState} = useController({
    control,
    name: 'body',
  });
  const caretProps = useVisibleCaret(body.value);
  return (
    <>
      <Input
        {...sharedProps}
        aria-label={t('editor.titleField')}
        placeholder={t('editor.titleField')}
        maxFontSizeMultiplier={1.4}
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => caretProps.ref.current?.focus()}
        autoComplete="off"
        value={title.value}
        onChangeText={text => title.onChange(replaceLineBreaks(text))}
        style={[styles.column, styles.input, styles.title]}
      />
      <Column style={styles.column}>
        <LengthNotice text={title.value} maxLength={MAX_TITLE_LENGTH} />
      </Column>
      <Input
        {...sharedProps}
        {...caretProps}
        aria-label={t('editor.bodyField')}
        placeholder={t(`editor.placeholders.${type}`)}
        multiline
        autoFocus={isAutoFocused}
        value={body.value}
        onChangeText={body.onChange}
        style={[styles.column, styles.input, styles.body]}
      />
      <Column style={styles.column}>
        <LengthNotice text={body.value} maxLength={MAX_BODY_LENGTH} />
        {bodyState.error?.message === TEXT_REQUIRED && (
          <FieldError message={t('editor.textRequired')} />
        )}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  column: {...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING},
  input: {
    paddingVertical: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  title: {
    ...TEXT_VARIANTS.heading,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: MAX_TITLE_HEIGHT,
    paddingVertical: 10,
    textAlignVertical: 'top',
  },
  body: {
    ...TEXT_VARIANTS.scripture,
    flex: 1,
    minHeight: 96,
    paddingTop: SPACING.xs,
    textAlignVertical: 'top',
  },
}));
