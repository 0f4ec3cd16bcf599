import { LANGS, type Lang } from '@weather/core';
import { LANGUAGE_NAMES } from '@weather/languages/names';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { usePhrases } from '../state/language';
import { editPreferences } from '../state/preferences';
import { OptionList } from '../ui/option-list';
import { Screen } from '../ui/screen';

const LANGUAGES = LANGS.map((lang) => ({ value: lang, label: LANGUAGE_NAMES[lang], lang }));

export default function LanguageScreen() {
  const dispatch = useAppDispatch();
  const { settings } = usePhrases();
  const chosen = useAppSelector((state) => state.preferences.lang);
  const deviceLang = useAppSelector((state) => state.device.lang);
  return (
    <Screen title={settings.language}>
      <OptionList<Lang | null>
        label={settings.language}
        options={[{ value: null, label: settings.deviceLanguage, detail: LANGUAGE_NAMES[deviceLang] }, ...LANGUAGES]}
        value={chosen}
        onChange={(lang) => dispatch(editPreferences({ lang }))}
      />
    </Screen>
  );
}
