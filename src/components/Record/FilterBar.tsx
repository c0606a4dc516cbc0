import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radii, spacing, themedStyles} from '../../theme';
import {IconButton, Segmented} from '../common';

const FILTERS = ['all', 'prayer', 'recitation'] as const;

export type Filter = (typeof FILTERS)[number];

interface FilterBarProps {
  filter: Filter;
  onFilter(filter: Filter): void;
  editing: boolean;
  onEditing(editing: boolean): void;
}

export function FilterBar({
  filter,
  onFilter,
  editing,
  onEditing,
}: FilterBarProps): ReactElement {
  const {t} = useTranslation('record');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.filters}>
        <Segmented
          label={t('filter.label')}
          options={FILTERS.map(value => ({value, label: t(`filter.${value}`)}))}
          value={filter}
          onChange={onFilter}
        />
      </View>
      <IconButton
        icon={editing ? 'check' : 'pencil-outline'}
        ink={editing ? 'good' : 'neutral'}
        label={t(editing ? 'stopEditing' : 'edit')}
        onPress={() => onEditing(!editing)}
        style={styles.edit}
      />
    </View>
  );
}

const useStyles = themedStyles(({washes}) => ({
  bar: {flexDirection: 'row', gap: spacing.sm},
  filters: {flex: 1},
  edit: {width: 52, borderRadius: radii.lg, backgroundColor: washes.neutral},
}));
