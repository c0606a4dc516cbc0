import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Field} from './Field';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** Also stands in the field while it is empty. */
  label: string;
  value: string;
  onChange(value: string): void;
  onSubmit?: () => void;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Field
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" ink="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            ink="muted"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: {paddingStart: spacing.md, paddingEnd: spacing.sm},
});
