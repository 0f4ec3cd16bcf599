import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Icon } from './icon';
import { RowContent } from './row';
import { Section } from './section';
import { Touchable } from './touchable';

export function OptionList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Section>
        {options.map((option) => (
          <Touchable
            key={`${option.value} ${option.label}`}
            role="radio"
            aria-checked={option.value === value}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
          >
            <RowContent title={option.label} subtitle={option.detail} lang={option.lang}>
              {option.value === value && <Icon icon={Check} color="link" />}
            </RowContent>
          </Touchable>
        ))}
      </Section>
    </View>
  );
}
