import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SheetTextField } from '@/components/ui/SheetTextField';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedText } from '@/components/ui/ThemedText';
import type { SavePresetError } from '@/hooks/usePresets';
import { space } from '@/theme';
import { getPresetNameLength, MAX_PRESET_NAME_LENGTH } from '@/utils/presetName';
import { MAX_PRESET_COUNT } from '@/utils/presetSettings';

interface PresetNameFormProps {
  initialName: string;
  onChangeName: (name: string) => void;
  /** Returns the reason for a refusal, or null if the name was accepted. */
  onSubmit: (name: string) => SavePresetError | null;
  onCancel: () => void;
}

/** The field has no `maxLength`, which counts UTF-16 code units and would silently truncate pasted text. */
export function PresetNameForm({
  initialName,
  onChangeName,
  onSubmit,
  onCancel,
}: PresetNameFormProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [submitError, setSubmitError] = useState<SavePresetError | null>(null);

  const lengths = { length: getPresetNameLength(name), maxLength: MAX_PRESET_NAME_LENGTH };
  const isTooLong = lengths.length > lengths.maxLength;
  const error = isTooLong ? 'tooLong' : submitError;

  function changeName(text: string): void {
    setName(text);
    setSubmitError(null);
    onChangeName(text);
  }

  const submitName = (): void => setSubmitError(onSubmit(name));

  return (
    <>
      <SheetTextField
        label={t('presets.prompt.name')}
        accessory={
          <ThemedText
            variant="footnote"
            colour={isTooLong ? 'danger' : 'softText'}
            accessibilityLabel={t('presets.prompt.spokenLength', lengths)}
          >
            {t('presets.prompt.length', lengths)}
          </ThemedText>
        }
        errorMessage={
          error
            ? t(`presets.errors.${error}`, { maxLength: MAX_PRESET_NAME_LENGTH, maxCount: MAX_PRESET_COUNT })
            : undefined
        }
        value={name}
        onChangeText={changeName}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        returnKeyType="done"
        autoComplete="off"
        autoFocus
      />
      <View style={styles.buttons}>
        <ThemedButton variant="plain" label={t('common.cancel')} onPress={onCancel} style={styles.button} />
        <ThemedButton label={t('presets.prompt.save')} onPress={submitName} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.x3 },
  button: { flex: 1 },
});
