import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, shadows } from '../../constants/theme';
import { TextBox } from '../forms/TextBox';
import { IconButton } from './IconButton';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  placeholder: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
}

/** Owns its text, so a keystroke re-renders nothing but this field. */
export function SearchField({ placeholder, onSearch }: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const emitSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timeoutId = setTimeout(() => emitSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search"
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton icon="close-circle" label={t('common.clear')} onPress={() => setText('')} />
        )
      }
      frameStyle={styles.frame}
    />
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, boxShadow: shadows.card } });
