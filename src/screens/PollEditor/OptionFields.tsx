import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '@cuelight/domain/limits';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ReorderableList } from '../../components/ReorderableList';
import { TextField } from '../../components/TextField';
import { useValidationMessage } from '../../hooks/useErrorMessage';
import { space } from '../../styles/designTokens';
import { CorrectChoiceToggle } from './CorrectChoiceToggle';
import { moveOption, removeOption, toggleCorrectChoice } from './pollDraft';
import type { PollFormState } from './usePollForm';

export function OptionFields({ form }: { form: PollFormState }) {
  const { draft, errors, updateDraft } = form;
  const { options, quiz } = draft;
  const { t } = useTranslation('prepare');
  const getValidationMessage = useValidationMessage();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function getOptionError(option: string, index: number): string | null {
    // The field has no character counter, so this limit is reported while typing.
    if (option.trim().length > MAX_POLL_OPTION_LENGTH) {
      return t('poll.tooLong', { maxLength: MAX_POLL_OPTION_LENGTH });
    }
    const issue = errors.options?.[index];
    return issue ? getValidationMessage(issue.message) : null;
  }

  function changeOption(changedIndex: number, text: string) {
    updateDraft({
      options: options.map((option, index) => (index === changedIndex ? text : option)),
    });
  }

  function addOption() {
    setAddedIndex(options.length);
    updateDraft({ options: [...options, ''] });
  }

  function renderOption(option: string, index: number, handle: ReactNode) {
    const number = index + 1;
    const isLast = index === options.length - 1;
    return (
      <View style={styles.option}>
        <TextField
          ref={(input) => {
            inputs.current[index] = input;
          }}
          label={t('poll.option', { number })}
          labelStyle="hidden"
          placeholder={t('poll.option', { number })}
          value={option}
          onChangeText={(text) => changeOption(index, text)}
          error={getOptionError(option, index)}
          autoFocus={index === addedIndex}
          returnKeyType={isLast ? 'done' : 'next'}
          submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          leading={handle}
          trailing={
            <>
              {quiz && (
                <CorrectChoiceToggle
                  label={t('quiz.optionIsCorrect', { number })}
                  isCorrect={quiz.correctChoices.includes(index)}
                  onPress={() => updateDraft(toggleCorrectChoice(draft, index))}
                />
              )}
              {options.length > MIN_POLL_OPTION_COUNT && (
                <IconButton
                  icon="close"
                  label={t('poll.removeOption', { number })}
                  color="mutedText"
                  size={18}
                  onPress={() => updateDraft(removeOption(draft, index))}
                />
              )}
            </>
          }
        />
      </View>
    );
  }

  return (
    <View>
      <ReorderableList
        items={options}
        getKey={(_option, index) => String(index)}
        getHandleLabel={(index) => t('poll.reorderOption', { number: index + 1 })}
        renderRow={renderOption}
        onMove={(fromIndex, toIndex) => updateDraft(moveOption(draft, fromIndex, toIndex))}
      />
      {options.length < MAX_POLL_OPTION_COUNT ? (
        <Button
          variant="text"
          icon="plus"
          label={t('poll.addOption')}
          onPress={addOption}
          style={styles.addButton}
        />
      ) : (
        <AppText variant="caption" color="mutedText">
          {t('poll.maxOptions', { maxCount: MAX_POLL_OPTION_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingBottom: space.sm },
  addButton: { alignSelf: 'flex-start', marginStart: -space.sm },
});
