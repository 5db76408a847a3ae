import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { colors } from '@/constants/theme';
import { classes } from './classes';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({ label, placeholder, value, onChangeText, className }: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={classes(
        'flex-row items-center gap-2.5 rounded-control border bg-white pl-3.5 pr-0.5',
        focused ? 'border-ink' : 'border-line',
        className,
      )}
    >
      <Icon icon={Search} size={18} color="brand" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors.hint}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={80}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[46px] min-w-0 flex-1 py-2 font-medium text-input text-ink"
      />
      {value !== '' && <IconButton icon={X} label="Clear search" color="muted" onPress={() => onChangeText('')} />}
    </View>
  );
}
