import { LANGUAGES } from '@cuelight/domain/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useModal } from '../../hooks/useModal';
import { LANGUAGE_NAMES } from '../../localization/selectLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setAppearance, setLanguage } from '../../store/preferencesSlice';

export function PreferenceRows() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { appearance, language } = useAppSelector((state) => state.preferences);

  return (
    <>
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        options={[
          { value: 'system', label: t('settings.systemDefault') },
          { value: 'light', label: t('settings.light') },
          { value: 'dark', label: t('settings.dark') },
        ]}
        selectedValue={appearance}
        onSelect={(value) => dispatch(setAppearance(value))}
      />
      <ChoiceRow
        icon="translate"
        title={t('settings.language')}
        options={[
          { value: null, label: t('settings.systemDefault') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        selectedValue={language}
        onSelect={(value) => dispatch(setLanguage(value))}
      />
    </>
  );
}

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function ChoiceRow<Value extends string | null>({
  icon,
  title,
  options,
  selectedValue,
  onSelect,
}: ChoiceRowProps<Value>) {
  const sheet = useModal();

  function selectValue(value: Value) {
    onSelect(value);
    sheet.close();
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => sheet.open()}
      />
      <BottomSheet isVisible={sheet.isVisible} title={title} isPadded={false} onClose={sheet.close}>
        <View role="radiogroup" aria-label={title}>
          {options.map(({ value, label }, index) => (
            <ListRow
              key={value}
              title={label}
              isChecked={value === selectedValue}
              hasDivider={index < options.length - 1}
              onPress={() => selectValue(value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
